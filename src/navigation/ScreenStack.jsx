import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { buildNavigationTheme } from '../config/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { ChargeScreen } from '../screens/Charge/ChargeScreen';
import { CyclesScreen } from '../screens/Cycles/CyclesScreen';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { RecoveryScreen } from '../screens/Launch/RecoveryScreen';
import { CompareScreen } from '../screens/Reports/CompareScreen';
import { ReportScreen } from '../screens/Reports/ReportScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { CurrencyScreen } from '../screens/Settings/CurrencyScreen';
import { ExportScreen } from '../screens/Settings/ExportScreen';
import { UpgradeScreen } from '../screens/Upgrade/UpgradeScreen';
import { VehicleScreen } from '../screens/Vehicles/VehicleScreen';
import { VehiclesScreen } from '../screens/Vehicles/VehiclesScreen';
import { WelcomeScreen } from '../screens/Vehicles/WelcomeScreen';
import {
  selectLedger,
  selectLedgerStatus,
  selectVehicles,
} from '../store/selectors';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const FIRST_SCREENS = {
  unreadable: RecoveryScreen,
  empty: WelcomeScreen,
  ready: TabNavigator,
};

function selectPhase(state) {
  const status = selectLedgerStatus(state);
  return status === 'ready' && selectVehicles(state).length === 0
    ? 'empty'
    : status;
}

export function ScreenStack() {
  const theme = useTheme();
  const phase = useSelector(selectPhase);
  const generation = useSelector(state => selectLedger(state).generation);
  const isMotionReduced = useReducedMotion();
  if (phase === 'loading') {
    return <LaunchScreen />;
  }

  const getAnimation = animation => ({
    animation: isMotionReduced ? 'fade' : animation,
  });

  // The key resets navigation when the phase changes or a restore replaces the
  // ledger, so no screen outlives the data that it was opened for.
  return (
    <NavigationContainer
      key={`${phase}:${generation}`}
      theme={buildNavigationTheme(theme)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...getAnimation('default') }}
      >
        <Stack.Screen name="Root" component={FIRST_SCREENS[phase]} />
        <Stack.Screen name="Cycles" component={CyclesScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Vehicles" component={VehiclesScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        {/* Not native modals: on iOS those would cover dialogs and the banner. */}
        <Stack.Group screenOptions={getAnimation('slide_from_bottom')}>
          <Stack.Screen name="Charge" component={ChargeScreen} />
          <Stack.Screen name="Vehicle" component={VehicleScreen} />
          <Stack.Screen name="Currency" component={CurrencyScreen} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
