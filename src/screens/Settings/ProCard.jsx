import { useSelector } from 'react-redux';
import { Glyph } from '../../components/common/Glyph';
import { HeroCard } from '../../components/common/HeroCard';
import { IconTile } from '../../components/common/IconTile';
import { Fill, Row } from '../../components/common/Row';
import { Touchable } from '../../components/common/Touchable';
import { Typography } from '../../components/common/Typography';
import { SPACING } from '../../config/tokens';
import { selectIsPro } from '../../store/selectors';

export function ProCard({ onPress }) {
  const isPro = useSelector(selectIsPro);
  return (
    <Touchable onPress={onPress}>
      <HeroCard>
        <Row gap={SPACING.gap}>
          <IconTile icon="crown" isAccent />
          <Fill>
            <Typography variant="bodyStrong" color="onHero">
              {isPro ? 'Lifetime Pro' : 'Upgrade to Lifetime Pro'}
            </Typography>
            <Typography variant="caption" color="onHeroSecondary">
              {isPro
                ? 'Yours for good. Thank you.'
                : 'Pay once. No subscription.'}
            </Typography>
          </Fill>
          <Glyph icon="chevron-right" color="onHero" />
        </Row>
      </HeroCard>
    </Touchable>
  );
}
