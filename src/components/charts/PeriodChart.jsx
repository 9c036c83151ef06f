import { Pressable, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { formatPeriod } from '../../domain/periods';
import { useServices } from '../../hooks/useServices';
import { BarSeries } from './BarSeries';
import { ChartAxes } from './ChartAxes';
import {
  CHART_HEIGHT,
  computeChartLayout,
  getBarDomain,
  getLineDomain,
} from './chartLayout';
import { LineSeries } from './LineSeries';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A "line" or "bar" chart of one of `values` per key of `periodKeys`. A touch or
 * a screen reader's adjust gesture calls `onSelect(periodKey)`.
 */
export function PeriodChart({
  type,
  width,
  periodKeys,
  values,
  average,
  selectedKey,
  summary,
  selectionText,
  onSelect,
}) {
  const { haptics } = useServices();
  const isLine = type === 'line';
  const Series = isLine ? LineSeries : BarSeries;
  const domain = isLine
    ? getLineDomain([...values, average])
    : getBarDomain(values);
  const layout = computeChartLayout({
    width,
    slotCount: values.length,
    domain,
  });
  const selectedIndex = periodKeys.indexOf(selectedKey);

  function selectIndex(index) {
    if (periodKeys[index]) {
      haptics.signalSelection();
      onSelect(periodKeys[index]);
    }
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={selectionText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(
          selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
        )
      }
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <ChartAxes
          layout={layout}
          labels={periodKeys.map(key => formatPeriod(key, 'axis'))}
        />
        <Series
          layout={layout}
          values={values}
          selectedIndex={selectedIndex}
          average={average}
        />
      </Svg>
      <View aria-hidden style={[styles.slots, { left: layout.left }]}>
        {periodKeys.map((periodKey, index) => (
          <Pressable
            key={periodKey}
            testID={`slot-${periodKey}`}
            style={styles.slot}
            onPress={() => selectIndex(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slots: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
  },
  slot: { flex: 1 },
});
