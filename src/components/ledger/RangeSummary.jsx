import { formatChange } from '../../domain/format';
import { formatStage } from '../../domain/range';
import { Badge } from '../common/Badge';
import { FigureRow } from '../common/Figure';
import { Row } from '../common/Row';
import { Footnote, SectionTitle } from '../common/Typography';
import { toFigure } from './metricFormats';

const STAGE_BADGES = {
  1: { tone: 'info' },
  2: { tone: 'warning' },
  3: { tone: 'success', icon: 'check-decagram' },
};

/** The title, the stage and, from stage 2, the figures of the estimate `range`. */
export function RangeSummary({ title, range }) {
  return (
    <>
      <Row isSpread isWrapping>
        <SectionTitle>{title}</SectionTitle>
        <Badge
          label={formatStage(range.stage)}
          {...STAGE_BADGES[range.stage]}
        />
      </Row>
      {range.stage > 1 && (
        <FigureRow
          figures={[
            { ...toFigure('fullRangeKm', range), label: 'Full charge' },
            { ...toFigure('practicalRangeKm', range), label: '80% → 10%' },
            {
              label: 'Recent change',
              value: formatChange(range.recentChangePct),
            },
          ]}
        />
      )}
    </>
  );
}

export function RangeDisclaimer() {
  return (
    <Footnote>
      Range depends on road, temperature, air conditioning and driving style. On
      its own it can't judge battery health or degradation.
    </Footnote>
  );
}
