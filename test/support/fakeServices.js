import { createFakeBilling } from '../../dev/billing.fake';
import { buildSettings } from '../../src/domain/ledger';
import { groupRecordsByVehicle } from '../../src/domain/records';
import { writeEntitlement } from '../../src/services/entitlementStorage';
import { replaceLedger } from '../../src/services/ledgerStorage';
import { createFakeStorage } from './fakeStorage';

/** Returns storage that holds `backup`, or nothing without it. */
export async function createSeededStorage({ backup, isPro = false } = {}) {
  const storage = createFakeStorage();
  if (backup) {
    const { vehicles, records, settings } = backup;
    await replaceLedger(storage, {
      generation: 'seed',
      vehicles,
      settings: buildSettings(vehicles, settings),
      recordsByVehicleId: groupRecordsByVehicle(vehicles, records),
    });
  }
  if (isPro) {
    await writeEntitlement(storage, {
      pro: true,
      orderId: 'order-1',
      purchasedAt: null,
      installId: 'install-1',
    });
  }
  return createFakeStorage(storage.getSnapshot());
}

/** Assign `billing.outcome` to choose how the store answers. */
function createControlledBilling() {
  const billing = { outcome: 'succeed' };
  return Object.assign(
    billing,
    createFakeBilling(() => billing.outcome),
  );
}

/** Files keep their `text`, and every dialog succeeds unless a test mocks otherwise. */
export function createFakeServices(storage) {
  return {
    storage,
    files: {
      writeTextFile: jest.fn(async file => file),
      shareFile: jest.fn(async () => {}),
      saveFile: jest.fn(async () => true),
      pickTextFile: jest.fn(async () => null),
    },
    imageCapture: {
      capturePng: jest.fn(async (_, name) => ({ name, mimeType: 'image/png' })),
    },
    dateTimePicker: { openDialog: jest.fn(async () => null) },
    haptics: {
      signalSelection: jest.fn(),
      signalSuccess: jest.fn(),
      signalError: jest.fn(),
    },
    locale: { uses24HourClock: () => false },
    billing: createControlledBilling(),
  };
}
