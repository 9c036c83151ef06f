import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from '../app.json';
import { App } from './App';

/** Registers the phone's root component, which runs on `services`. */
export function registerApp(services) {
  function Root() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
