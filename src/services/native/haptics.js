import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  signalSelection: () => trigger('selection'),
  signalSuccess: () => trigger('notificationSuccess'),
  signalError: () => trigger('notificationError'),
};
