import { IconButton } from './Button';
import { Row } from './Row';

/** Earlier and later arrows around `children`. A null handler disables its arrow. */
export function Pager({ onEarlier, onLater, style, children }) {
  return (
    <Row isSpread gap={0} style={style}>
      <IconButton
        icon="chevron-left"
        label="Earlier"
        isDisabled={!onEarlier}
        onPress={onEarlier}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label="Later"
        isDisabled={!onLater}
        onPress={onLater}
      />
    </Row>
  );
}
