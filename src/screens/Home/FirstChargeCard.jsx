import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Fill, Row } from '../../components/common/Row';
import { Touchable } from '../../components/common/Touchable';
import { Caption, Typography } from '../../components/common/Typography';
import { SPACING } from '../../config/tokens';

export function FirstChargeCard() {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Charge')}>
      <Card>
        <Row gap={SPACING.padding}>
          <IconTile icon="ev-station" size={72} isRound />
          <Fill>
            <Typography variant="section">Add your first charge</Typography>
            <Caption>
              Odometer, kWh and what you paid. The first charge sets your
              starting point.
            </Caption>
          </Fill>
        </Row>
      </Card>
    </Touchable>
  );
}
