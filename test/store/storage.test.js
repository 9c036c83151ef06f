import fc from 'fast-check';
import demoBackup from '../../dev/demo-backup.json';
import { parseBackup } from '../../src/domain/backup';
import { selectIsPro, selectRecords } from '../../src/store/selectors';
import { createExportFile } from '../../src/store/thunks/exports';
import { deleteRecord, saveRecord } from '../../src/store/thunks/records';
import { restoreBackup } from '../../src/store/thunks/restore';
import {
  addVehicle,
  deleteVehicle,
  switchVehicle,
} from '../../src/store/thunks/vehicles';
import { ledgerArbitrary } from '../support/arbitraries';
import {
  buildBackup,
  buildBackupOf,
  buildRecord,
  buildRecords,
  buildVehicle,
  TWO_CHARGES,
  VEHICLE_ID,
} from '../support/builders';
import { createSeededStorage } from '../support/fakeServices';
import { createFakeStorage, isWriteMethod } from '../support/fakeStorage';
import {
  launchStore,
  readContents,
  readContentsAfterRestart,
  waitForIdle,
} from '../support/storeDriver';

const DECEMBER_KEY = `v1:records:seed:${VEHICLE_ID}:2026-12`;

async function launchWith(backup, isPro) {
  const storage = await createSeededStorage({ backup, isPro });
  return { storage, store: await launchStore(storage) };
}

function buildDenseMonth(recordCount, overrides) {
  return buildBackupOf(
    Array.from({ length: recordCount }, (_, index) => ({
      chargedAt: new Date(Date.UTC(2026, 11, 1, 0, index)).toISOString(),
      ...overrides,
    })),
  );
}

describe('saving records', () => {
  it('two concurrent saves lose neither', async () => {
    const { storage, store } = await launchWith(buildBackup());
    const records = buildRecords(TWO_CHARGES);

    await Promise.all(
      records.map(record => store.dispatch(saveRecord(record))),
    );

    expect(
      (await readContentsAfterRestart(storage)).recordsByVehicleId[VEHICLE_ID],
    ).toEqual(records);
  });

  it('a concurrent save is checked against the one before it', async () => {
    const { store } = await launchWith(buildBackup());
    const [first, second] = buildRecords([
      { odometerKm: 1300 },
      { odometerKm: 1200 },
    ]);

    store.dispatch(saveRecord(first));

    await expect(store.dispatch(saveRecord(second))).rejects.toThrow(
      /Odometer must be between/,
    );
  });

  it('a save after a failed one succeeds', async () => {
    const { storage, store } = await launchWith(buildBackup());
    storage.shouldFail = isWriteMethod;
    await expect(store.dispatch(saveRecord(buildRecord()))).rejects.toThrow();
    storage.shouldFail = () => false;

    await store.dispatch(saveRecord(buildRecord()));

    expect(selectRecords(store.getState())).toHaveLength(1);
  });

  it('a record of a deleted vehicle is refused', async () => {
    const { store } = await launchWith(buildBackup());
    await store.dispatch(deleteVehicle(VEHICLE_ID));

    await expect(store.dispatch(saveRecord(buildRecord()))).rejects.toThrow(
      /vehicle has been deleted/,
    );
  });

  it('a save rewrites only its own month', async () => {
    const { storage, store } = await launchWith(
      buildBackupOf([{ chargedAt: '2026-11-01T04:00:00.000Z' }, {}]),
    );
    const setManySpy = jest.spyOn(storage, 'setMany');

    await store.dispatch(saveRecord(buildRecord({ id: 'new' })));

    expect(
      setManySpy.mock.calls.flatMap(([values]) => Object.keys(values)),
    ).toEqual([DECEMBER_KEY]);
  });

  it('a month too large for one value is stored whole', async () => {
    const backup = buildDenseMonth(1600, { note: '🔋'.repeat(500) });

    const { store } = await launchWith(backup);

    expect(selectRecords(store.getState())).toEqual(backup.records);
  });

  it('a deletion that empties an overflow partition leaves no duplicate', async () => {
    const backup = buildDenseMonth(151);
    const { storage, store } = await launchWith(backup);

    await store.dispatch(deleteRecord(backup.records[0]));

    expect(await readContentsAfterRestart(storage)).toEqual(
      readContents(store),
    );
  });

  it('records saved in any order are loaded sorted', async () => {
    await fc.assert(
      fc.asyncProperty(
        ledgerArbitrary.chain(({ records }) => fc.shuffledSubarray(records)),
        async records => {
          const { storage, store } = await launchWith(buildBackup());

          await Promise.all(
            records.map(record => store.dispatch(saveRecord(record))),
          );

          expect(selectRecords(store.getState())).toHaveLength(records.length);
          expect(await readContentsAfterRestart(storage)).toEqual(
            readContents(store),
          );
        },
      ),
      { numRuns: 25 },
    );
  });
});

describe('loading', () => {
  async function launchWithValues(changes) {
    const seededStorage = await createSeededStorage({
      backup: buildBackupOf(TWO_CHARGES),
    });
    const storage = createFakeStorage({
      ...seededStorage.getSnapshot(),
      ...changes,
    });
    return { storage, store: await launchStore(storage) };
  }

  it.each([
    ['records without a manifest', { 'v1:manifest': null }],
    ['a manifest of another shape', { 'v1:manifest': '{}' }],
    ['a truncated partition', { [DECEMBER_KEY]: '[{"id":' }],
    [
      'a record without an amount',
      { [DECEMBER_KEY]: JSON.stringify([buildRecord({ amount: null })]) },
    ],
  ])('treats %s as unreadable and writes nothing', async (_, changes) => {
    const { storage, store } = await launchWithValues(changes);

    expect(readContents(store).status).toBe('unreadable');
    expect(storage.calls.filter(isWriteMethod)).toEqual([]);
  });

  it('opens the ledger on the free tier when only the entitlement is damaged', async () => {
    const { store } = await launchWithValues({ 'v1:entitlement': '{"pro' });

    expect(selectRecords(store.getState())).toHaveLength(2);
    expect(selectIsPro(store.getState())).toBe(false);
  });

  it('removes the partitions of an interrupted restore', async () => {
    const staleKey = `v1:records:stale:${VEHICLE_ID}:2026-12`;

    const { storage } = await launchWithValues({ [staleKey]: '[]' });

    expect(Object.keys(storage.getSnapshot())).not.toContain(staleKey);
  });
});

describe('replacing data', () => {
  it("deleting a vehicle removes its records' values", async () => {
    const { storage, store } = await launchWith(buildBackupOf(TWO_CHARGES));

    await store.dispatch(deleteVehicle(VEHICLE_ID));
    await waitForIdle();

    expect(Object.keys(storage.getSnapshot())).toEqual(['v1:manifest']);
  });

  it('a restore that reads back differently is not activated', async () => {
    const { storage, store } = await launchWith(buildBackupOf(TWO_CHARGES));
    const snapshot = storage.getSnapshot();
    storage.getMany = async () => ({});

    await expect(
      store.dispatch(restoreBackup(parseBackup(JSON.stringify(demoBackup)))),
    ).rejects.toThrow(/read back/);

    expect(storage.getSnapshot()).toEqual(snapshot);
  });

  it('backup then restore returns every field', async () => {
    const vehicles = [
      buildVehicle({
        name: '我的 "车" 🚗',
        batteryKwh: 77.4,
        note: 'a\r\nb',
        archived: true,
      }),
    ];

    await fc.assert(
      fc.asyncProperty(ledgerArbitrary, async ({ records }) => {
        const source = await launchWith(buildBackup({ vehicles, records }));
        const target = await launchWith();

        const { text } = await source.store.dispatch(
          createExportFile({ kind: 'backup', includesAllVehicles: false }),
        );
        await target.store.dispatch(restoreBackup(parseBackup(text)));

        expect(await readContentsAfterRestart(target.storage)).toMatchObject({
          vehicles,
          recordsByVehicleId: { [VEHICLE_ID]: records },
        });
      }),
      { numRuns: 25 },
    );
  });
});

describe('the free tier', () => {
  it.each([
    [
      'a second vehicle',
      addVehicle({ name: 'Van', batteryKwh: null, note: null }),
    ],
    ['switching vehicle', switchVehicle(VEHICLE_ID)],
    [
      'an all-vehicle file',
      createExportFile({ kind: 'backup', includesAllVehicles: true }),
    ],
  ])('is refused %s by the store', async (_, action) => {
    const { store } = await launchWith(buildBackup());

    await expect(store.dispatch(action)).rejects.toThrow(/Lifetime Pro/);
  });
});

describe('limits that keep a backup restorable', () => {
  it('refuses vehicle 101', async () => {
    const vehicles = Array.from({ length: 100 }, (_, index) =>
      buildVehicle({ id: `vehicle-${index}` }),
    );
    const { store } = await launchWith(buildBackup({ vehicles }), true);

    await expect(store.dispatch(addVehicle({ name: 'Van' }))).rejects.toThrow(
      /up to 100 vehicles/,
    );
  });

  it('refuses charge 100,001', async () => {
    const { store } = await launchWith(
      buildDenseMonth(100_000, { odometerKm: 1000 }),
    );

    await expect(
      store.dispatch(saveRecord(buildRecord({ id: 'new' }))),
    ).rejects.toThrow(/up to 100,000 charges/);
  });
});
