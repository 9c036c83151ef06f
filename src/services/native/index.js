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
  // Once per process, not per mount: Android may remount the app while a save
  // dialog still needs its file. On failure the system evicts the files later.
  removeCachedFiles().catch(() => {});

  return {
    storage: createAsyncStorage(DATABASE_NAME),
    files: {
      writeTextFile,
      shareFile,
      saveFile,
      pickTextFile,
    },
    imageCapture: { capturePng },
    dateTimePicker,
    haptics,
    locale: { uses24HourClock },
    billing,
  };
}
