import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/common/Button';
import { Figure } from '../../components/common/Figure';
import { Row } from '../../components/common/Row';
import { HeroCaption } from '../../components/common/Typography';
import { toFigure } from '../../components/ledger/metricFormats';
import { VehicleSwitcher } from '../../components/ledger/VehicleSwitcher';
import { RADII } from '../../config/tokens';
import {
  formatCompactMoney,
  formatCount,
  formatNumber,
} from '../../domain/format';
import { createUseStyles } from '../../hooks/createUseStyles';
import { selectCurrency, selectMetrics } from '../../store/selectors';
import { ExplanationSheet } from './ExplanationSheet';

function describeBasis({ chargeCount, distanceKm }) {
  if (chargeCount < 2) {
    return 'Shown after your second charge';
  }
  return distanceKm === 0
    ? "Shown once you've driven between two logged charges"
    : `Over ${formatNumber(distanceKm)} km and ${formatCount(chargeCount, 'charge')}`;
}

export function HomeFigures() {
  const styles = useStyles();
  const metrics = useSelector(selectMetrics);
  const currency = useSelector(selectCurrency);
  const [isExplaining, setIsExplaining] = useState(false);
  const cumulativeCost = metrics.chargeCount === 0 ? null : metrics.totalAmount;
  const cardFigures = [
    toFigure('energyPer100Km', metrics),
    {
      label: 'Cumulative cost',
      value: formatCompactMoney(cumulativeCost, currency),
    },
  ];

  return (
    <>
      <Row isSpread style={styles.header}>
        <VehicleSwitcher isOnHero />
        <IconButton
          icon="help-circle-outline"
          label="How the figures work"
          color="onHeroSecondary"
          onPress={() => setIsExplaining(true)}
        />
      </Row>
      <View>
        <Figure
          isOnHero
          variant="headlineFigure"
          {...toFigure('costPer100Km', metrics, currency)}
        />
        <HeroCaption>{describeBasis(metrics)}</HeroCaption>
      </View>
      <Row gap={10} align="stretch">
        {cardFigures.map(figure => (
          <View key={figure.label} style={styles.card}>
            <Figure
              isOnHero
              siblings={cardFigures}
              style={styles.figure}
              {...figure}
            />
          </View>
        ))}
      </Row>
      <ExplanationSheet
        isVisible={isExplaining}
        onDismiss={() => setIsExplaining(false)}
      />
    </>
  );
}

const useStyles = createUseStyles(colors => ({
  header: { marginRight: -10, marginBottom: -4 },
  card: {
    flex: 1,
    paddingHorizontal: 13,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.heroCardBorder,
    backgroundColor: colors.heroCard,
  },
  figure: { flexGrow: 1 },
}));
