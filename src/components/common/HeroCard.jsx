import { View } from 'react-native';
import { createUseStyles } from '../../hooks/createUseStyles';
import { Card } from './Card';

/** The navy card with two faint circles. Its text uses the `onHero*` colors. */
export function HeroCard({ style, children }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {children}
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  card: { overflow: 'hidden', backgroundColor: colors.hero },
  circle: {
    position: 'absolute',
    borderRadius: 120,
    backgroundColor: colors.heroCircle,
    pointerEvents: 'none',
  },
  topCircle: { top: -110, right: -60, width: 240, height: 240 },
  bottomCircle: { bottom: -90, left: -50, width: 155, height: 155 },
}));
