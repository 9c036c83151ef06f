import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';
import { Banner } from './components/layout/Banner';
import { CrashBoundary } from './components/layout/CrashBoundary';
import { darkTheme, lightTheme } from './config/theme';
import { ServicesContext } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { ScreenStack } from './navigation/ScreenStack';
import { createStore } from './store/createStore';

function AppContent() {
  useStartup();
  return (
    <>
      <CrashBoundary>
        <ScreenStack />
      </CrashBoundary>
      <Banner />
    </>
  );
}

/** The entry point supplies `services` and a surrounding SafeAreaProvider. */
export function App({ services }) {
  const [store] = useState(() => createStore(services));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PaperProvider theme={theme}>
          <AppContent />
        </PaperProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
