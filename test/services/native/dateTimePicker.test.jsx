import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  InlinePicker,
  openDialog,
} from '../../../src/services/native/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const options = { mode: 'date', value: new Date('2027-01-10T00:00:00Z') };
const pickedDate = new Date('2027-01-03T00:00:00Z');

describe('the Android dialog', () => {
  it('resolves with the picked date', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
      onValueChange({}, pickedDate),
    );

    await expect(openDialog(options)).resolves.toBe(pickedDate);
  });

  it('resolves with null when dismissed', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) =>
      onDismiss(),
    );

    await expect(openDialog(options)).resolves.toBeNull();
  });

  it('rejects on a native failure', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onError }) =>
      onError(new Error('No activity')),
    );

    await expect(openDialog(options)).rejects.toThrow('No activity');
  });
});

describe('the iOS picker', () => {
  it('passes on the picked date without the event', () => {
    const onChange = jest.fn();
    render(<InlinePicker {...options} onChange={onChange} />);

    fireEvent(screen.root, 'valueChange', {}, pickedDate);

    expect(onChange).toHaveBeenCalledWith(pickedDate);
  });
});
