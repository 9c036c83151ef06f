import { Animated, useWindowDimensions, View } from 'react-native';
import { Glyph } from '../components/common/Glyph';
import { Touchable } from '../components/common/Touchable';
import { Typography } from '../components/common/Typography';
import { TAB_BAR_HEIGHT } from '../config/tokens';
import { createUseStyles } from '../hooks/createUseStyles';
import { useServices } from '../hooks/useServices';
import { useSpring } from '../hooks/useSpring';

const TAB_ICONS = {
  Home: 'home',
  Records: 'format-list-bulleted',
  Analysis: 'chart-line',
  Settings: 'cog',
};
const INDICATOR_SIZE = 58;

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const translateX = useSpring(
    (state.index + 0.5) * tabWidth - INDICATOR_SIZE / 2,
  );

  function openTab(route) {
    haptics.signalSelection();
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => openTab(route)}
          >
            <Glyph
              icon={TAB_ICONS[route.name]}
              size={24}
              color="textSecondary"
            />
            <Typography
              variant="badge"
              color={isActive ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {route.name}
            </Typography>
          </Touchable>
        );
      })}
      <Animated.View
        style={[styles.indicator, { transform: [{ translateX }] }]}
      >
        <Glyph
          icon={TAB_ICONS[state.routes[state.index].name]}
          size={24}
          color="onPrimary"
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    gap: 7,
    paddingTop: 7,
  },
  indicator: {
    position: 'absolute',
    top: -18,
    left: 0,
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: INDICATOR_SIZE / 2,
    borderColor: colors.tabBar,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
