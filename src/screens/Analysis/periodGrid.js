import { max, sum } from 'd3-array';
import { estimateTextWidth } from '../../components/common/estimateTextWidth';
import { toFigure } from '../../components/ledger/metricFormats';
import { formatPeriod } from '../../domain/periods';

const MIN_FONT_SIZE = 10.5;
const MAX_FONT_SIZE = 13;
const HEADER_FONT_RATIO = 0.88;
const COLUMN_GAP_EM = 0.5;

export const COLUMNS = [
  { metricName: 'totalAmount', header: 'Cost' },
  { metricName: 'totalEnergyKwh', header: 'kWh' },
  { metricName: 'distanceKm', header: 'km' },
  { metricName: 'costPer100Km', header: 'Cost/\n100 km' },
  { metricName: 'energyPer100Km', header: 'kWh/\n100 km' },
];

export function getFootnoteMarker(period) {
  return period.baselineCount > 0 ? '*' : '';
}

/** Returns the period's label followed by its value in each of `COLUMNS`. */
export function formatCells(period, currency) {
  return [
    formatPeriod(period.periodKey, 'short') + getFootnoteMarker(period),
    ...COLUMNS.map(
      ({ metricName }) => toFigure(metricName, period, currency).value,
    ),
  ];
}

/**
 * Returns the headers, relative column widths and font sizes with which `periods`
 * fit in `availableWidth`, or null when the text would be too small to read.
 */
export function fitGrid({ periods, unitLabel, currency, availableWidth }) {
  const headers = [unitLabel, ...COLUMNS.map(({ header }) => header)];
  const rows = periods.map(period => formatCells(period, currency));
  const widths = headers.map((header, index) => {
    const headerEm = max(header.split('\n'), line =>
      estimateTextWidth(line, HEADER_FONT_RATIO),
    );
    const cellEm = max(rows, cells => estimateTextWidth(cells[index], 1));
    return Math.max(headerEm, cellEm) + (index === 0 ? 0 : COLUMN_GAP_EM);
  });
  const fontSize = Math.min(MAX_FONT_SIZE, availableWidth / sum(widths));
  return fontSize < MIN_FONT_SIZE
    ? null
    : {
        headers,
        widths,
        fontSize,
        headerFontSize: fontSize * HEADER_FONT_RATIO,
      };
}
