import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/tokens';
import { createUseStyles } from '../../hooks/createUseStyles';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card whose children are rows separated by dividers. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a ListCard that a virtualized list draws row by row. */
export function ListCardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  card: {
    padding: SPACING.padding,
    gap: SPACING.gap,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  list: { paddingVertical: 2, gap: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
  segment: { paddingHorizontal: SPACING.padding, backgroundColor: colors.card },
  first: {
    paddingTop: 2,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    paddingBottom: 2,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
