import 'react-native-get-random-values';
import { registerApp } from './src/registerApp';
import { unavailableBilling } from './src/services/billing';
import { createNativeServices } from './src/services/native';

registerApp(createNativeServices(unavailableBilling));
