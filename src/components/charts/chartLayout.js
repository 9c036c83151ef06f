import { extent, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { estimateTextWidth } from '../common/estimateTextWidth';

export const CHART_HEIGHT = 148;
export const AXIS_FONT_SIZE = 11;

const PLOT_TOP = 10;
const PLOT_BOTTOM = CHART_HEIGHT - 24;
const TICK_COUNT = 3;
const AXIS_GAP = 8;

export function getBarDomain(values) {
  return [0, max(values) || 1];
}

/** Pads the extent of `values`, so that equal values draw a line mid-chart. */
export function getLineDomain(values) {
  const [lowest = 0, highest = 0] = extent(values);
  if (highest === 0) {
    return [0, 1];
  }
  const padding = highest * 0.05;
  return [Math.max(0, lowest - padding), highest + padding];
}

/** Returns the scale, ticks and slot geometry of a chart of `slotCount` periods. */
export function computeChartLayout({ width, slotCount, domain }) {
  const scaleY = scaleLinear(domain, [PLOT_BOTTOM, PLOT_TOP]).nice(TICK_COUNT);
  const formatTick = scaleY.tickFormat(
    TICK_COUNT,
    domain[1] >= 10_000 ? '~s' : ',f',
  );
  const ticks = scaleY.ticks(TICK_COUNT).map(value => ({
    y: scaleY(value),
    label: value === 0 ? '0' : formatTick(value),
  }));
  const axisWidth = max(ticks, ({ label }) =>
    estimateTextWidth(label, AXIS_FONT_SIZE),
  );
  const left = axisWidth + AXIS_GAP;
  const slotWidth = (width - left) / slotCount;
  return {
    scaleY,
    ticks,
    axisWidth,
    left,
    right: width,
    top: PLOT_TOP,
    bottom: PLOT_BOTTOM,
    slotWidth,
    getCenterX: index => left + (index + 0.5) * slotWidth,
  };
}
