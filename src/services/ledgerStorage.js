import { withVehicles } from '../domain/ledger';
import {
  diffPartitions,
  parseKey,
  partitionLedger,
  RECORD_KEY_PREFIX,
} from './partitions';
import { parseManifest, parsePartition } from './storedValues';

// `storage` is a named AsyncStorage instance. Callers serialize their writes,
// because it does not guarantee the order of concurrent calls.

const MANIFEST_KEY = 'v1:manifest';
// Older SQLite versions bind at most 999 keys in one call.
const BATCH_SIZE = 200;

function splitIntoBatches(items) {
  return Array.from(
    { length: Math.ceil(items.length / BATCH_SIZE) },
    (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function serializePartitions(partitions) {
  return Object.fromEntries(
    partitions.map(([key, records]) => [key, JSON.stringify(records)]),
  );
}

async function listRecordKeys(storage) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(RECORD_KEY_PREFIX)).sort();
}

function isReferencedKey(key, ledger) {
  const { generation, vehicleId } = parseKey(key);
  return (
    generation === ledger.generation &&
    Object.hasOwn(ledger.recordsByVehicleId, vehicleId)
  );
}

async function removeKeys(storage, keys) {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
}

/** Resolves with the stored ledger, or null on a fresh install. Rejects when the data is unreadable. */
export async function readLedger(storage) {
  const manifestValue = await storage.getItem(MANIFEST_KEY);
  const recordKeys = await listRecordKeys(storage);
  if (manifestValue === null) {
    if (recordKeys.length > 0) {
      throw new Error(
        `Found ${recordKeys.length} partitions without ${MANIFEST_KEY}`,
      );
    }
    return null;
  }

  const manifest = parseManifest(manifestValue);
  const ledger = withVehicles(
    { ...manifest, recordsByVehicleId: {} },
    manifest.vehicles,
  );
  const referencedKeys = recordKeys.filter(key => isReferencedKey(key, ledger));
  for (const batch of splitIntoBatches(referencedKeys)) {
    const values = await storage.getMany(batch);
    // Key order is record order, so appending needs no sort.
    for (const key of batch) {
      const records = parsePartition(key, values[key]);
      ledger.recordsByVehicleId[parseKey(key).vehicleId].push(...records);
    }
  }
  return ledger;
}

export function writeManifest(storage, { generation, vehicles, settings }) {
  return storage.setItem(
    MANIFEST_KEY,
    JSON.stringify({ generation, vehicles, settings }),
  );
}

/** Writes the partitions that `change` (see `diffPartitions`) affects in one transaction. */
export async function writeRecordChange(storage, generation, change) {
  const partitions = diffPartitions(generation, change);
  if (partitions.length > 0) {
    await storage.setMany(serializePartitions(partitions));
  }
}

async function writeAndVerify(storage, partitions) {
  const values = serializePartitions(partitions);
  await storage.setMany(values);
  const keys = Object.keys(values);
  const storedValues = await storage.getMany(keys);
  const mismatchedKey = keys.find(key => storedValues[key] !== values[key]);
  if (mismatchedKey) {
    throw new Error(`Partition ${mismatchedKey} read back differently`);
  }
}

/**
 * Stages `ledger` under its own new generation, verifies it, then activates it
 * with one manifest write. `onProgress` receives the staged fraction.
 */
export async function replaceLedger(storage, ledger, onProgress) {
  const partitions = partitionLedger(ledger);
  const batches = splitIntoBatches(partitions);
  try {
    for (const [index, batch] of batches.entries()) {
      await writeAndVerify(storage, batch);
      onProgress?.((index + 1) / batches.length);
    }
  } catch (error) {
    // Frees the staged space; whatever remains is removed after the next load.
    await removeKeys(
      storage,
      partitions.map(([key]) => key),
    ).catch(() => {});
    throw error;
  }
  await writeManifest(storage, ledger);
}

/** Removes partitions of other generations and deleted vehicles. `ledger` must be the stored one. */
export async function removeUnreferencedKeys(storage, ledger) {
  const recordKeys = await listRecordKeys(storage);
  await removeKeys(
    storage,
    recordKeys.filter(key => !isReferencedKey(key, ledger)),
  );
}

/** Resolves with every ledger value as stored text, and the keys that could not be read. */
export async function readRawValues(storage) {
  const values = {};
  const unreadableKeys = [];
  for (const key of [MANIFEST_KEY, ...(await listRecordKeys(storage))]) {
    try {
      values[key] = await storage.getItem(key);
    } catch {
      unreadableKeys.push(key);
    }
  }
  return { values, unreadableKeys };
}
