import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { uses24HourClock } from 'react-native-localize';
import { dateTimePicker } from './dateTimePicker';
import { pickTextFile, saveFile } from './documentPicker';
import { removeCachedFiles, writeTextFile } from './fileCache';
import { haptics } from './haptics';
import { capturePng } from './imageCapture';
import { shareFile } from './shareSheet';

// The name selects the database file: changing it would orphan every ledger.
const DATABASE_NAME = 'kilotally';

/** Builds the `services` of `App` for a phone. docs/architecture.md describes each. */
export function createNativeServices(billing) {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    files: {
      writeTextFile,
      shareFile,
      saveFile,
      pickTextFile,
      removeCachedFiles,
    },
    imageCapture: { capturePng },
    dateTimePicker,
    haptics,
    locale: { uses24HourClock },
    billing,
  };
}
