import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/tokens';
import { createUseStyles } from '../../hooks/createUseStyles';

/** The background, status bar style and keyboard handling of a screen. `footer` stays above the keyboard. */
export function ScreenFrame({ hasHero = false, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { dark } = useTheme();
  return (
    // Edge-to-edge Android does not resize the window, so both platforms pad.
    // The offset cancels the footer's bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}
    >
      {isFocused && (
        <StatusBar
          barStyle={hasHero || dark ? 'light-content' : 'dark-content'}
        />
      )}
      {children}
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: insets.bottom + SPACING.gap },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: 8,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
