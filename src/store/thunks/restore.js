import { v4 as createUuid } from 'uuid';
import { assertBackupSize, parseBackup } from '../../domain/backup';
import { withVehicles } from '../../domain/ledger';
import { replaceLedger, writeManifest } from '../../services/ledgerStorage';
import { selectIsPro, selectLedger, selectLedgerStatus } from '../selectors';
import { cleanUpStorage, commitLedger } from './commitLedger';

/** Resolves with the picked `{ fileName, backup }`, or null when cancelled. */
export const pickBackup =
  () =>
  async (_dispatch, _getState, { files }) => {
    const file = await files.pickTextFile(assertBackupSize);
    return file && { fileName: file.name, backup: parseBackup(file.text) };
  };

export function listRestorableVehicles(backup, isPro) {
  return isPro ? backup.vehicles : backup.vehicles.slice(0, 1);
}

/** Replaces the ledger with `backup`, a result of `parseBackup`. The entitlement is untouched. */
export const restoreBackup = (backup, onProgress) => async dispatch => {
  await dispatch(
    commitLedger(async (state, storage) => {
      if (selectLedgerStatus(state) === 'ready') {
        // A fresh install has no manifest yet. Without one, the records of an
        // interrupted restore would look like a damaged ledger.
        await writeManifest(storage, selectLedger(state));
      }
      const { settings, recordsByVehicleId } = backup;
      const ledger = withVehicles(
        { generation: createUuid(), settings, recordsByVehicleId },
        listRestorableVehicles(backup, selectIsPro(state)),
      );
      await replaceLedger(storage, ledger, onProgress);
      return ledger;
    }),
  );
  dispatch(cleanUpStorage());
};
