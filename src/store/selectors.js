import { weakMapMemoize } from '@reduxjs/toolkit';
import { computeMetrics } from '../domain/metrics';
import { groupByPeriod } from '../domain/periods';
import { estimateRange } from '../domain/range';
import { buildReport, summarizePeriod } from '../domain/reports';

const NO_RECORDS = [];

// Cached by the identity of a vehicle's record array, so a change to the
// settings or to another vehicle recomputes nothing.
const getMetrics = weakMapMemoize(computeMetrics);
const getRangeEstimate = weakMapMemoize(estimateRange);
const getPeriods = weakMapMemoize(groupByPeriod);
const getReport = weakMapMemoize(buildReport);
const getPeriodSummary = weakMapMemoize(summarizePeriod);

export const selectLedgerStatus = state => state.ledger.status;
export const selectLedger = state => state.ledger.data;
export const selectVehicles = state => selectLedger(state).vehicles;
export const selectCurrency = state => selectLedger(state).settings.currency;
export const selectBanner = state => state.banner;
export const selectEntitlement = state => state.purchase.entitlement;
export const selectUnsavedOrder = state => state.purchase.unsavedOrder;
export const selectIsPro = state => selectEntitlement(state).pro;

export const selectCanAddVehicle = state =>
  selectIsPro(state) || selectVehicles(state).length === 0;

// In the selectors below, `vehicleId` defaults to the selected vehicle.

export const selectSelectedVehicleId = state =>
  selectLedger(state).settings.selectedVehicleId;

export const selectVehicle = (
  state,
  vehicleId = selectSelectedVehicleId(state),
) => selectVehicles(state).find(({ id }) => id === vehicleId) ?? null;

export const selectRecords = (
  state,
  vehicleId = selectSelectedVehicleId(state),
) => selectLedger(state).recordsByVehicleId[vehicleId] ?? NO_RECORDS;

export const selectMetrics = (state, vehicleId) =>
  getMetrics(selectRecords(state, vehicleId));

export const selectRangeEstimate = (state, vehicleId) =>
  getRangeEstimate(selectRecords(state, vehicleId));

export const selectPeriods = (state, unit, vehicleId) =>
  getPeriods(selectRecords(state, vehicleId), unit);

export const selectReport = (state, periodKey) =>
  getReport(selectRecords(state), periodKey);

export const selectPeriodSummary = (state, periodKey, vehicleId) =>
  getPeriodSummary(selectRecords(state, vehicleId), periodKey);
