import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { FigureRow } from '../../components/common/Figure';
import { HeroCard } from '../../components/common/HeroCard';
import { Row } from '../../components/common/Row';
import { HeroCaption, Typography } from '../../components/common/Typography';
import { BaselineFootnote } from '../../components/ledger/BaselineFootnote';
import { formatMetric, toFigure } from '../../components/ledger/metricFormats';
import { formatCount } from '../../domain/format';
import { findLatestCompleteMonth, formatPeriod } from '../../domain/periods';
import { selectCurrency, selectPeriods } from '../../store/selectors';

export function LatestMonthCard({ records, today }) {
  const currency = useSelector(selectCurrency);
  const months = useSelector(state => selectPeriods(state, 'month'));
  const monthKey = findLatestCompleteMonth(records, today);
  const month = months.findLast(({ periodKey }) => periodKey === monthKey);

  return (
    <HeroCard>
      <View>
        <HeroCaption>Latest complete month</HeroCaption>
        <Row isSpread isWrapping>
          <Typography variant="section" color="onHero" role="heading">
            {month ? formatPeriod(monthKey) : 'No complete month yet'}
          </Typography>
          {month && (
            <Typography variant="figure" color="onHero">
              {formatMetric('totalAmount', month, currency)}
            </Typography>
          )}
        </Row>
      </View>
      {month ? (
        <>
          <FigureRow
            isOnHero
            figures={[
              toFigure('distanceKm', month),
              toFigure('totalEnergyKwh', month),
              {
                ...toFigure('costPer100Km', month, currency),
                label: 'Per 100 km',
              },
            ]}
          />
          <HeroCaption>
            {formatCount(month.chargeCount, 'charge')}
            {month.energyPer100Km !== null &&
              ` · ${formatMetric('energyPer100Km', month)} per 100 km`}
          </HeroCaption>
          <BaselineFootnote metricsList={[month]} color="onHeroSecondary" />
        </>
      ) : (
        <HeroCaption>
          Your first overview appears when this month ends.
        </HeroCaption>
      )}
    </HeroCard>
  );
}
