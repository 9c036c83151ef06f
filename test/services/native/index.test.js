import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { unavailableBilling } from '../../../src/services/billing';
import { createNativeServices } from '../../../src/services/native';
import { removeCachedFiles } from '../../../src/services/native/fileCache';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('../../../src/services/native/dateTimePicker', () => ({}));
jest.mock('../../../src/services/native/documentPicker', () => ({}));
jest.mock('../../../src/services/native/imageCapture', () => ({}));
jest.mock('../../../src/services/native/shareSheet', () => ({}));
jest.mock('../../../src/services/native/fileCache', () => ({
  removeCachedFiles: jest.fn(async () => {}),
}));

describe('createNativeServices', () => {
  it('opens the database that released versions wrote to', () => {
    createNativeServices(unavailableBilling);

    expect(createAsyncStorage).toHaveBeenCalledWith('kilotally');
  });

  it("removes the previous run's exported files", () => {
    createNativeServices(unavailableBilling);

    expect(removeCachedFiles).toHaveBeenCalledTimes(1);
  });
});
