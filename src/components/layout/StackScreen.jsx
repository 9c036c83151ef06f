import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/tokens';
import { IconButton } from '../common/Button';
import { Fill, Row } from '../common/Row';
import { Typography } from '../common/Typography';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

/**
 * A screen above the tabs, with a back button (a close button for a form).
 * `children` scroll unless `hasOwnList` is set.
 */
export function StackScreen({
  title,
  isForm = false,
  hasOwnList = false,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame footer={footer}>
      <Row gap={6} style={[styles.header, { paddingTop: insets.top + 6 }]}>
        <IconButton
          icon={isForm ? 'close' : 'arrow-left'}
          label={isForm ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
        <Fill>
          <Typography
            variant="heading"
            role="heading"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Typography>
        </Fill>
      </Row>
      {hasOwnList ? (
        children
      ) : (
        <ScrollContent bottomInset={footer ? 0 : insets.bottom}>
          {children}
        </ScrollContent>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 10, paddingRight: SPACING.margin, paddingBottom: 4 },
});
