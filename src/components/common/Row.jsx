import { StyleSheet, View } from 'react-native';

/** Lays its children out horizontally, `gap` points apart, with `rowGap` between wrapped lines. */
export function Row({
  gap = 8,
  rowGap = 0,
  align = 'center',
  isSpread,
  isWrapping,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap, rowGap, alignItems: align },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Takes the remaining width of a Row, so that its text wraps. */
export function Fill({ style, ...viewProps }) {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
