import { readFileSync } from 'node:fs';
import { parseBackup } from '../../src/domain/backup';
import { selectIsPro, selectMetrics } from '../../src/store/selectors';
import { restoreBackup } from '../../src/store/thunks/restore';
import storageSnapshot from '../fixtures/v1/storage.json';
import { createSeededStorage } from '../support/fakeServices';
import { createFakeStorage } from '../support/fakeStorage';
import { launchStore, readContents } from '../support/storeDriver';

// The files in fixtures/v1 hold one ledger as format version 1 writes it. They
// are frozen: every later release must open them whole.

const backupText = readFileSync(
  require.resolve('../fixtures/v1/backup.json'),
  'utf8',
);

function expectFrozenLedger(store) {
  const { vehicles, settings, recordsByVehicleId } = readContents(store);
  const expected = JSON.parse(backupText);
  expect(vehicles).toEqual(expected.vehicles);
  expect(settings).toEqual(expected.settings);
  expect(Object.values(recordsByVehicleId).flat()).toEqual(expected.records);
  expect(selectMetrics(store.getState(), vehicles[0].id)).toMatchObject({
    chargeCount: 4,
    costPer100Km: 15,
  });
}

describe('format version 1', () => {
  it('storage opens whole', async () => {
    expectFrozenLedger(await launchStore(createFakeStorage(storageSnapshot)));
  });

  it('storage keeps Pro', async () => {
    const store = await launchStore(createFakeStorage(storageSnapshot));

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('a backup restores whole', async () => {
    const store = await launchStore(await createSeededStorage({ isPro: true }));

    await store.dispatch(restoreBackup(parseBackup(backupText)));

    expectFrozenLedger(store);
  });
});
