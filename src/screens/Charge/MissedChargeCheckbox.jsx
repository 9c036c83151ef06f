import { useController } from 'react-hook-form';
import { Glyph } from '../../components/common/Glyph';
import { Fill, Row } from '../../components/common/Row';
import { Touchable } from '../../components/common/Touchable';
import { Caption, Typography } from '../../components/common/Typography';

const LABEL = "I didn't log a charge before this one";

export function MissedChargeCheckbox() {
  const {
    field: { value: isChecked, onChange },
  } = useController({ name: 'followsMissedCharge' });
  return (
    <Touchable
      role="checkbox"
      aria-label={LABEL}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Row gap={10} align="flex-start">
        {isChecked ? (
          <Glyph icon="checkbox-marked" size={22} />
        ) : (
          <Glyph icon="checkbox-blank-outline" size={22} color="outline" />
        )}
        <Fill>
          <Typography>{LABEL}</Typography>
          {isChecked && (
            <Caption>
              This charge becomes a new starting point, so the gap doesn't skew
              your averages or range.
            </Caption>
          )}
        </Fill>
      </Row>
    </Touchable>
  );
}
