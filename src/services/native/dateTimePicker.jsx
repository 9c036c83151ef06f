import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

/** Resolves with the picked date, or null when the dialog is dismissed. */
export function openDialog({ mode, value, minimumDate, maximumDate }) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock(),
      onValueChange: (_, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function InlinePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
}) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={accentColor}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

/** Android has system dialogs; iOS has a view that the app presents in a sheet. */
export const dateTimePicker =
  Platform.OS === 'android' ? { openDialog } : { InlinePicker };
