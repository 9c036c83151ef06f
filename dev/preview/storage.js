import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { parseBackup } from '../../src/domain/backup';
import { writeEntitlement } from '../../src/services/entitlementStorage';
import { replaceLedger } from '../../src/services/ledgerStorage';
import { readSetting } from './settings';

const database = createAsyncStorage('kilotally');

function withFault(faultName, methodName) {
  return async (...args) => {
    if (readSetting('storageFault') === faultName) {
      throw new Error(`Simulated ${methodName} failure`);
    }
    return database[methodName](...args);
  };
}

/** IndexedDB storage that fails or stalls while the frame's control says so. */
export const storage = {
  getAllKeys: () =>
    readSetting('storageFault') === 'stalls'
      ? new Promise(() => {})
      : database.getAllKeys(),
  getItem: withFault('reads', 'getItem'),
  getMany: withFault('reads', 'getMany'),
  setItem: withFault('writes', 'setItem'),
  setMany: withFault('writes', 'setMany'),
  removeMany: withFault('writes', 'removeMany'),
};

export function clearStorage() {
  return database.clear();
}

/** Replaces the stored data with the `backup` object, with or without Pro. */
export async function seedStorage(backup, isPro) {
  await clearStorage();
  await replaceLedger(database, {
    ...parseBackup(JSON.stringify(backup)),
    generation: createUuid(),
  });
  await writeEntitlement(database, {
    pro: isPro,
    orderId: null,
    purchasedAt: null,
    installId: createUuid(),
  });
}
