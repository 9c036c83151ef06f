import { createStore } from '../../src/store/createStore';
import { selectLedger, selectLedgerStatus } from '../../src/store/selectors';
import { loadStoredData } from '../../src/store/thunks/launch';
import { createFakeServices } from './fakeServices';
import { createFakeStorage } from './fakeStorage';

export async function launchStore(storage) {
  const store = createStore(createFakeServices(storage));
  await store.dispatch(loadStoredData());
  return store;
}

/** Returns what the owner would see: the status and the ledger without its storage generation. */
export function readContents(store) {
  const { vehicles, settings, recordsByVehicleId } = selectLedger(
    store.getState(),
  );
  return {
    status: selectLedgerStatus(store.getState()),
    vehicles,
    settings,
    recordsByVehicleId,
  };
}

/** Returns the contents that a restart finds in a copy of `storage`. */
export async function readContentsAfterRestart(storage) {
  return readContents(
    await launchStore(createFakeStorage(storage.getSnapshot())),
  );
}

/** Resolves once background storage work, such as cleanup, has finished. */
export function waitForIdle() {
  return new Promise(resolve => setImmediate(resolve));
}
