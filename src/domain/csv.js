import Papa from 'papaparse';
import { computeMetrics } from './metrics';
import { estimateRange } from './range';
import { sortRecords } from './records';

const BYTE_ORDER_MARK = '\uFEFF';
// The default pattern of papaparse does not match a multi-line value.
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@]/;

const RECORD_COLUMNS = [
  'vehicle',
  'date',
  'odometer_km',
  'energy_kwh',
  'amount',
  'soc_before',
  'soc_after',
  'note',
];
const SUMMARY_COLUMNS = [
  'vehicle',
  'charges',
  'distance_km',
  'energy_kwh',
  'amount',
  'cost_per_100_km',
  'kwh_per_100_km',
  'full_range_km',
  'practical_range_km',
  'range_stage',
];

/** Quotes and escapes the owner's `text`. Numbers and dates never need either. */
function formatTextCell(text) {
  return text === null
    ? null
    : Papa.unparse([[text]], { escapeFormulae: FORMULA_PATTERN });
}

/** `formatCells(item)` returns one row's cells; `join` writes null as a blank. */
function formatCsv(columns, items, formatCells) {
  const lines = items.map(item => `${formatCells(item).join(',')}\r\n`);
  return `${BYTE_ORDER_MARK}${columns.join(',')}\r\n${lines.join('')}`;
}

function padTwoDigits(value) {
  return value < 10 ? `0${value}` : value;
}

// Date getters are about ten times faster than dayjs formatting on Hermes.
function formatLocalMinute(timestamp) {
  const date = new Date(timestamp);
  const month = padTwoDigits(date.getMonth() + 1);
  const day = padTwoDigits(date.getDate());
  const hours = padTwoDigits(date.getHours());
  const minutes = padTwoDigits(date.getMinutes());
  return `${date.getFullYear()}-${month}-${day} ${hours}:${minutes}`;
}

export function formatRecordsCsv(vehicles, records) {
  const nameCellsById = new Map(
    vehicles.map(({ id, name }) => [id, formatTextCell(name)]),
  );
  return formatCsv(RECORD_COLUMNS, sortRecords(records), record => [
    nameCellsById.get(record.vehicleId),
    formatLocalMinute(record.chargedAt),
    record.odometerKm,
    record.energyKwh,
    record.amount,
    record.socBefore,
    record.socAfter,
    formatTextCell(record.note),
  ]);
}

export function formatSummaryCsv(vehicles, recordsByVehicleId) {
  return formatCsv(SUMMARY_COLUMNS, vehicles, ({ id, name }) => {
    const metrics = computeMetrics(recordsByVehicleId[id]);
    const range = estimateRange(recordsByVehicleId[id]);
    return [
      formatTextCell(name),
      metrics.chargeCount,
      metrics.distanceKm,
      metrics.totalEnergyKwh,
      metrics.totalAmount,
      metrics.costPer100Km,
      metrics.energyPer100Km,
      range.fullRangeKm,
      range.practicalRangeKm,
      range.stage,
    ];
  });
}
