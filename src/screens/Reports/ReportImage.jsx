import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { BrandMark } from '../../components/common/BrandMark';
import { Fill, Row } from '../../components/common/Row';
import {
  Caption,
  Footnote,
  Typography,
} from '../../components/common/Typography';
import { imageTheme } from '../../config/theme';
import { SPACING } from '../../config/tokens';
import { formatPeriodToDate } from '../../domain/periods';
import { getCardContentWidth } from '../../hooks/useCardContentWidth';
import { ReportContent } from './ReportContent';

const IMAGE_WIDTH = 390;

/** The report as a long image, laid out off screen. `ref` is the view to capture. */
export function ReportImage({ ref, unit, periodKey, today, onLayout }) {
  return (
    <View aria-hidden style={styles.offscreen}>
      <ThemeProvider theme={imageTheme}>
        <View
          ref={ref}
          testID="report-image"
          collapsable={false}
          style={styles.image}
          onLayout={onLayout}
        >
          <Row gap={SPACING.gap} style={styles.header}>
            <Fill>
              <Caption>My electric {unit}</Caption>
              <Typography variant="title">
                {formatPeriodToDate(periodKey, today)}
              </Typography>
            </Fill>
            <BrandMark size={48} />
          </Row>
          <ReportContent
            unit={unit}
            periodKey={periodKey}
            today={today}
            chartWidth={getCardContentWidth(IMAGE_WIDTH)}
          />
          <Row style={styles.signature}>
            <BrandMark size={24} />
            <Typography variant="bodyStrong">Kilotally</Typography>
            <Footnote>Real EV cost and range</Footnote>
          </Row>
        </View>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: {
    position: 'absolute',
    top: 0,
    left: -2 * IMAGE_WIDTH,
    width: IMAGE_WIDTH,
  },
  // The capture starts transparent, so this view must be opaque.
  image: {
    gap: SPACING.gap,
    padding: SPACING.margin,
    backgroundColor: imageTheme.colors.background,
  },
  header: { paddingVertical: 8 },
  signature: { justifyContent: 'center', paddingVertical: 8 },
});
