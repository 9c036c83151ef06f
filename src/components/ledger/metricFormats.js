import { formatMoney, formatNumber, NO_VALUE } from '../../domain/format';

const formatEnergy = value => formatNumber(value, 1);
const formatWhole = value => formatNumber(value);

/** The label, unit and `format(value, currency)` of each displayed metric. */
export const METRICS = {
  totalAmount: { label: 'Cost', format: formatMoney },
  totalEnergyKwh: { label: 'Energy', unit: 'kWh', format: formatEnergy },
  distanceKm: { label: 'Distance', unit: 'km', format: formatWhole },
  costPer100Km: { label: 'Cost per 100 km', format: formatMoney },
  energyPer100Km: {
    label: 'Energy per 100 km',
    unit: 'kWh',
    format: formatEnergy,
  },
  pricePerKwh: { label: 'Price per kWh', format: formatMoney },
  costPerCharge: { label: 'Cost per charge', format: formatMoney },
  energyPerCharge: {
    label: 'Energy per charge',
    unit: 'kWh',
    format: formatEnergy,
  },
  chargeCount: { label: 'Charges', format: formatWhole },
  fullRangeKm: { label: 'Full-charge range', unit: 'km', format: formatWhole },
  practicalRangeKm: {
    label: '80% → 10% range',
    unit: 'km',
    format: formatWhole,
  },
};

/** Returns the props of a Figure for `metrics[metricName]`. */
export function toFigure(metricName, metrics, currency) {
  const { label, unit, format } = METRICS[metricName];
  return { label, unit, value: format(metrics[metricName], currency) };
}

/** Formats `metrics[metricName]` with its unit. */
export function formatMetric(metricName, metrics, currency) {
  const { value, unit } = toFigure(metricName, metrics, currency);
  return unit && value !== NO_VALUE ? `${value} ${unit}` : value;
}
