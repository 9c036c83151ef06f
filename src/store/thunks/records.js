import { UserFacingError } from '../../domain/errors';
import { formatNumber } from '../../domain/format';
import { withRecords } from '../../domain/ledger';
import { MAX_RECORD_COUNT } from '../../domain/limits';
import { formatStage } from '../../domain/range';
import {
  countRecords,
  findOdometerConflict,
  insertRecord,
} from '../../domain/records';
import { writeRecordChange } from '../../services/ledgerStorage';
import { getUtcMonth } from '../../services/partitions';
import {
  selectLedger,
  selectRangeEstimate,
  selectRecords,
  selectVehicle,
} from '../selectors';
import { bannerShown } from '../slices/bannerSlice';
import { commitLedger } from './commitLedger';

function assertInsertable(state, otherRecords, record) {
  if (!selectVehicle(state, record.vehicleId)) {
    throw new UserFacingError('Its vehicle has been deleted.');
  }
  const conflict = findOdometerConflict(otherRecords, record);
  if (conflict) {
    throw new UserFacingError(conflict.message);
  }
}

function assertRecordCount({ vehicles, recordsByVehicleId }) {
  if (countRecords(vehicles, recordsByVehicleId) > MAX_RECORD_COUNT) {
    throw new UserFacingError(
      `Kilotally holds up to ${formatNumber(MAX_RECORD_COUNT)} charges.`,
    );
  }
}

/** Removes the stored record with `id`, if any, and inserts `newRecord`, if not null. */
const replaceRecord = ({ id, vehicleId }, newRecord) =>
  commitLedger(async (state, storage) => {
    const previousRecords = selectRecords(state, vehicleId);
    const index = previousRecords.findIndex(record => record.id === id);
    let nextRecords =
      index === -1 ? previousRecords : previousRecords.toSpliced(index, 1);
    if (newRecord) {
      assertInsertable(state, nextRecords, newRecord);
      nextRecords = insertRecord(nextRecords, newRecord);
    }
    const ledger = withRecords(selectLedger(state), vehicleId, nextRecords);
    assertRecordCount(ledger);

    const changedRecords = [previousRecords[index], newRecord].filter(Boolean);
    await writeRecordChange(storage, ledger.generation, {
      previousRecords,
      nextRecords,
      utcMonths: changedRecords.map(getUtcMonth),
    });
    return ledger;
  });

/** Like `replaceRecord`, and resolves with the range stage's change, or null. */
const replaceRecordAndTrackStage =
  (record, newRecord) => async (dispatch, getState) => {
    const getStage = () =>
      selectRangeEstimate(getState(), record.vehicleId).stage;
    const previousStage = getStage();
    await dispatch(replaceRecord(record, newRecord));
    const stage = getStage();
    if (stage === previousStage) {
      return null;
    }
    const isHigher = stage > previousStage;
    const verb = isHigher ? 'reached' : 'is back to';
    return { isHigher, text: `Range ${verb} ${formatStage(stage)}` };
  };

/** Adds `record`, or replaces the stored one with its id. */
export const saveRecord = record => async dispatch => {
  const stageChange = await dispatch(
    replaceRecordAndTrackStage(record, record),
  );
  if (stageChange) {
    const tone = stageChange.isHigher ? 'success' : 'info';
    dispatch(bannerShown({ tone, title: stageChange.text }));
  }
};

export const deleteRecord = record => async dispatch => {
  const stageChange = await dispatch(replaceRecordAndTrackStage(record, null));
  dispatch(
    bannerShown({
      tone: 'info',
      title: 'Charge deleted',
      message: stageChange?.text,
      deletedRecord: record,
    }),
  );
};

export const undoDeletion = record => async dispatch => {
  const stageChange = await dispatch(
    replaceRecordAndTrackStage(record, record),
  );
  dispatch(
    bannerShown({
      tone: 'success',
      title: 'Charge restored',
      message: stageChange?.text,
    }),
  );
};
