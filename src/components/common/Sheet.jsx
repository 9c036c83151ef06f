import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../config/tokens';
import { createUseStyles } from '../../hooks/createUseStyles';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Fill, Row } from './Row';
import { Typography } from './Typography';

/** A bottom sheet. Put `children` that can overflow in a ScrollView or FlatList. */
export function Sheet({ isVisible, title, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const contentStyle = {
    maxHeight: height * 0.85,
    paddingBottom: insets.bottom + SPACING.gap,
  };
  return (
    <Overlay
      isVisible={isVisible}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.sheet}
    >
      <View style={[styles.content, contentStyle]}>
        <Row>
          <Fill>
            <Typography variant="heading" role="heading">
              {title}
            </Typography>
          </Fill>
          <IconButton
            icon="close"
            label={`Close ${title}`}
            onPress={onDismiss}
            style={styles.close}
          />
        </Row>
        {children}
      </View>
    </Overlay>
  );
}

const useStyles = createUseStyles(colors => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.overlay,
  },
  content: {
    gap: 4,
    paddingTop: SPACING.padding,
    paddingHorizontal: SPACING.margin,
  },
  close: { marginRight: -10 },
}));
