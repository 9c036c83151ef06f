import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/tokens';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { Row } from '../common/Row';
import { Typography } from '../common/Typography';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

/** A tab's screen with a large title. `children` scroll unless `hasOwnList` is set. */
export function TabScreen({ title, accessory, hasOwnList = false, children }) {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  return (
    <ScreenFrame>
      <Row
        isSpread
        gap={SPACING.gap}
        style={[styles.header, { marginTop: insets.top + 6 }]}
      >
        <Typography variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Typography>
        {accessory}
      </Row>
      {hasOwnList ? (
        children
      ) : (
        <ScrollContent bottomInset={tabBarInset + 8}>{children}</ScrollContent>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACING.margin },
});
