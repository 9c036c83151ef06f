const ENTITLEMENT_KEY = 'v1:entitlement';

/**
 * Resolves with the stored entitlement, or null when it is absent or damaged.
 * A damaged one does not block the ledger, since `Billing` can grant it again.
 */
export async function readEntitlement(storage) {
  const value = await storage.getItem(ENTITLEMENT_KEY);
  try {
    const entitlement = JSON.parse(value);
    return typeof entitlement?.pro === 'boolean' ? entitlement : null;
  } catch {
    return null;
  }
}

export function writeEntitlement(storage, entitlement) {
  return storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
