import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../config/tokens';
import { createUseStyles } from '../../hooks/createUseStyles';
import { HeroCard } from '../common/HeroCard';
import { ScreenFrame } from './ScreenFrame';

const OVERSCROLL_HEIGHT = 1000;

/** A screen whose `hero` extends under the status bar and scrolls with `children`. */
export function HeroScreen({ hero, footer, bottomInset = 0, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScreenFrame hasHero footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 8)}
      >
        <View style={[styles.cover, styles.overscrollCover]} />
        <HeroCard style={[styles.hero, { paddingTop: insets.top + 4 }]}>
          {hero}
        </HeroCard>
        <View
          style={[styles.body, { paddingBottom: bottomInset + SPACING.margin }]}
        >
          {children}
        </View>
      </ScrollView>
      {/* Keeps the light status bar text readable above scrolled content. */}
      {isScrolled && <View style={[styles.cover, { height: insets.top }]} />}
    </ScreenFrame>
  );
}

const useStyles = createUseStyles(colors => ({
  hero: {
    padding: SPACING.margin,
    borderRadius: 0,
    borderBottomLeftRadius: RADII.hero,
    borderBottomRightRadius: RADII.hero,
  },
  body: {
    gap: SPACING.gap,
    paddingTop: SPACING.padding,
    paddingHorizontal: SPACING.margin,
  },
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.hero,
  },
  overscrollCover: { top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT },
}));
