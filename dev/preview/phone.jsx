import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createFakeBilling } from '../billing.fake';
import { files, imageCapture } from './files';
import { InlinePicker } from './InlinePicker';
import { readSetting } from './settings';
import { storage } from './storage';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const ignoreHaptic = () => {};

const services = {
  storage,
  files,
  imageCapture,
  dateTimePicker: { InlinePicker },
  haptics: {
    signalSelection: ignoreHaptic,
    signalSuccess: ignoreHaptic,
    signalError: ignoreHaptic,
  },
  locale: { uses24HourClock: () => false },
  billing: createFakeBilling(() => readSetting('billingOutcome')),
};

createRoot(document.getElementById('root')).render(
  <SafeAreaInsetsContext value={PHONE_INSETS}>
    <App services={services} />
  </SafeAreaInsetsContext>,
);
