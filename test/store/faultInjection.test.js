import demoBackup from '../../dev/demo-backup.json';
import { parseBackup } from '../../src/domain/backup';
import { deleteRecord, saveRecord } from '../../src/store/thunks/records';
import { restoreBackup } from '../../src/store/thunks/restore';
import { deleteVehicle } from '../../src/store/thunks/vehicles';
import { buildBackupOf } from '../support/builders';
import { createSeededStorage } from '../support/fakeServices';
import { createFakeStorage } from '../support/fakeStorage';
import {
  launchStore,
  readContents,
  readContentsAfterRestart,
  waitForIdle,
} from '../support/storeDriver';

const [firstRecord] = demoBackup.records;
const lastRecord = demoBackup.records.at(-1);

// One charge in each of 450 months takes several write batches.
const longBackup = parseBackup(
  JSON.stringify(
    buildBackupOf(
      Array.from({ length: 450 }, (_, index) => ({
        chargedAt: new Date(Date.UTC(1989, index)).toISOString(),
      })),
    ),
  ),
);

const createDemoStorage = () =>
  createSeededStorage({ backup: demoBackup, isPro: true });

async function createStorageWithoutManifest() {
  const values = (await createDemoStorage()).getSnapshot();
  delete values['v1:manifest'];
  return createFakeStorage(values);
}

/** Runs `action` with every storage call from its `stopIndex`th onward failing, as after a crash. */
async function runUntilCall(createStorage, action, stopIndex) {
  const storage = await createStorage();
  const store = await launchStore(storage);
  const initialContents = readContents(store);
  storage.calls.length = 0;
  storage.shouldFail = (_, callIndex) => callIndex >= stopIndex;
  const isCommitted = await store.dispatch(action).then(
    () => true,
    () => false,
  );
  await waitForIdle();
  return { storage, store, initialContents, isCommitted };
}

describe.each([
  [
    'a save',
    createDemoStorage,
    saveRecord({ ...lastRecord, id: 'new', odometerKm: 26_000 }),
  ],
  [
    'a cross-month edit',
    createDemoStorage,
    saveRecord({ ...firstRecord, chargedAt: '2025-01-15T00:00:00.000Z' }),
  ],
  ['a charge deletion', createDemoStorage, deleteRecord(firstRecord)],
  [
    'a vehicle deletion',
    createDemoStorage,
    deleteVehicle(firstRecord.vehicleId),
  ],
  ['a restore', createDemoStorage, restoreBackup(longBackup)],
  [
    'a restore on a fresh install',
    createSeededStorage,
    restoreBackup(longBackup),
  ],
  [
    'a restore from recovery',
    createStorageWithoutManifest,
    restoreBackup(longBackup),
  ],
])('%s', (_, createStorage, action) => {
  it('leaves the whole old or the whole new ledger, whichever storage call it stops at', async () => {
    const completeRun = await runUntilCall(createStorage, action, Infinity);
    const oldContents = completeRun.initialContents;
    const newContents = readContents(completeRun.store);
    expect(newContents).not.toEqual(oldContents);

    for (
      let stopIndex = 0;
      stopIndex <= completeRun.storage.calls.length;
      stopIndex += 1
    ) {
      const { storage, store, isCommitted } = await runUntilCall(
        createStorage,
        action,
        stopIndex,
      );

      const expectedContents = isCommitted ? newContents : oldContents;
      expect(readContents(store)).toEqual(expectedContents);
      expect(await readContentsAfterRestart(storage)).toEqual(expectedContents);
    }
  });
});
