import { formatBackup } from '../../domain/backup';
import { formatRecordsCsv, formatSummaryCsv } from '../../domain/csv';
import { buildDatedFileName } from '../../domain/fileNames';
import { listRecords } from '../../domain/records';
import { readRawValues } from '../../services/ledgerStorage';
import { selectLedger, selectVehicle } from '../selectors';
import { assertPro } from './purchase';

const CSV_TYPE = { extension: 'csv', mimeType: 'text/csv' };
const JSON_TYPE = { extension: 'json', mimeType: 'application/json' };

const FILE_KINDS = {
  charges: {
    ...CSV_TYPE,
    formatText: (ledger, vehicles) =>
      formatRecordsCsv(
        vehicles,
        listRecords(vehicles, ledger.recordsByVehicleId),
      ),
  },
  summary: {
    ...CSV_TYPE,
    formatText: (ledger, vehicles) =>
      formatSummaryCsv(vehicles, ledger.recordsByVehicleId),
  },
  backup: { ...JSON_TYPE, formatText: formatBackup },
};

/** Writes a file of `kind` ("charges", "summary" or "backup") to the cache and resolves with it. */
export const createExportFile =
  ({ kind, includesAllVehicles }) =>
  async (_, getState, { files }) => {
    const state = getState();
    if (includesAllVehicles) {
      assertPro(state);
    }
    const ledger = selectLedger(state);
    const vehicles = includesAllVehicles
      ? ledger.vehicles
      : [selectVehicle(state)];
    const scopeName = includesAllVehicles ? 'all vehicles' : vehicles[0].name;
    const { extension, mimeType, formatText } = FILE_KINDS[kind];
    const now = new Date();
    return files.writeTextFile({
      name: buildDatedFileName([kind, scopeName], extension, now),
      mimeType,
      text: formatText(ledger, vehicles, now),
    });
  };

/** Writes the stored values, unparsed, to a cache file and resolves with it. */
export const createRawDataFile =
  () =>
  async (_dispatch, _getState, { files, storage }) =>
    files.writeTextFile({
      name: buildDatedFileName(['raw data'], JSON_TYPE.extension, new Date()),
      mimeType: JSON_TYPE.mimeType,
      text: JSON.stringify(await readRawValues(storage)),
    });
