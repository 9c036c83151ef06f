import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { ListCardSegment } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { FigureRow } from '../../components/common/Figure';
import { HeroCard } from '../../components/common/HeroCard';
import { Notice } from '../../components/common/Notice';
import { Typography } from '../../components/common/Typography';
import { NewestFirstList } from '../../components/layout/NewestFirstList';
import { StackScreen } from '../../components/layout/StackScreen';
import { AddChargeButton } from '../../components/ledger/AddChargeButton';
import { toFigure } from '../../components/ledger/metricFormats';
import { SPACING } from '../../config/tokens';
import { formatNumber } from '../../domain/format';
import {
  buildCycles,
  MIN_CYCLE_KM,
  MIN_CYCLE_SOC_PCT,
} from '../../domain/range';
import { selectRangeEstimate, selectRecords } from '../../store/selectors';
import { getCycleAdvice } from './cycleMessages';
import { CycleRow } from './CycleRow';

const DEFINITION = `A cycle is the drive from one charge to the next. It counts when you record the battery % at both ends, drive at least ${MIN_CYCLE_KM} km and use at least ${MIN_CYCLE_SOC_PCT}%.`;

function CyclesSummary({ cycles }) {
  const range = useSelector(selectRangeEstimate);
  const advice = getCycleAdvice(cycles);
  return (
    <View style={styles.summary}>
      <HeroCard>
        <FigureRow
          isOnHero
          figures={[
            {
              label: 'Valid cycles',
              value: formatNumber(range.validCycles),
              unit: `of ${formatNumber(cycles.length)}`,
            },
            {
              label: 'Distance',
              value: formatNumber(range.coveredKm),
              unit: 'km',
            },
            { ...toFigure('fullRangeKm', range), label: 'Full charge' },
          ]}
        />
        <Typography variant="caption" color="onHeroSecondary">
          {DEFINITION}
        </Typography>
      </HeroCard>
      {advice && (
        <Notice tone="info" title="Make more cycles count" message={advice} />
      )}
    </View>
  );
}

export function CyclesScreen() {
  const insets = useSafeAreaInsets();
  const records = useSelector(selectRecords);
  const cycles = useMemo(() => buildCycles(records), [records]);

  return (
    <StackScreen title="Driving cycles" hasOwnList>
      <NewestFirstList
        items={cycles}
        getKey={cycle => cycle.toRecordId}
        bottomInset={insets.bottom}
        header={cycles.length > 0 ? <CyclesSummary cycles={cycles} /> : null}
        emptyState={
          <EmptyState
            icon="map-marker-distance"
            title="No driving cycles yet"
            message={DEFINITION}
          >
            <AddChargeButton />
          </EmptyState>
        }
        renderRow={(cycle, index) => (
          <ListCardSegment
            isFirst={index === cycles.length - 1}
            isLast={index === 0}
          >
            <CycleRow
              cycle={cycle}
              fromRecord={records[index]}
              toRecord={records[index + 1]}
            />
          </ListCardSegment>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gap, paddingTop: 4, paddingBottom: SPACING.gap },
});
