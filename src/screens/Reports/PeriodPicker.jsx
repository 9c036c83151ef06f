import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Glyph } from '../../components/common/Glyph';
import { ListRow } from '../../components/common/ListRow';
import { Pager } from '../../components/common/Pager';
import { Row } from '../../components/common/Row';
import { Sheet } from '../../components/common/Sheet';
import { Touchable } from '../../components/common/Touchable';
import { Typography } from '../../components/common/Typography';
import { formatPeriodToDate, isCurrentPeriod } from '../../domain/periods';

/** Returns `pickedKey` if it is one of `periodKeys`, or else the latest, preferably finished, period. */
export function resolvePeriodKey(periodKeys, pickedKey, today) {
  if (periodKeys.includes(pickedKey)) {
    return pickedKey;
  }
  return (
    periodKeys.findLast(key => !isCurrentPeriod(key, today)) ??
    periodKeys.at(-1)
  );
}

/** Picks one of `periodKeys`, which are sorted oldest first. */
export function PeriodPicker({ periodKeys, periodKey, today, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const index = periodKeys.indexOf(periodKey);
  const label = formatPeriodToDate(periodKey, today);
  const createStepHandler = key => (key ? () => onChange(key) : null);

  function handlePick(key) {
    setIsOpen(false);
    onChange(key);
  }

  return (
    <Pager
      style={styles.pager}
      onEarlier={createStepHandler(periodKeys[index - 1])}
      onLater={createStepHandler(periodKeys[index + 1])}
    >
      <Touchable
        aria-label={`Period, ${label}`}
        style={styles.shrinking}
        onPress={() => setIsOpen(true)}
      >
        <Row gap={2}>
          <Typography variant="section" style={styles.shrinking}>
            {label}
          </Typography>
          <Glyph icon="menu-down" color="text" />
        </Row>
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title="Choose a period"
        onDismiss={() => setIsOpen(false)}
      >
        <FlatList
          data={periodKeys.toReversed()}
          keyExtractor={key => key}
          initialNumToRender={16}
          renderItem={({ item: key }) => (
            <ListRow
              title={formatPeriodToDate(key, today)}
              isChecked={key === periodKey}
              onPress={() => handlePick(key)}
            />
          )}
        />
      </Sheet>
    </Pager>
  );
}

const styles = StyleSheet.create({
  pager: { marginVertical: -6 },
  shrinking: { flexShrink: 1 },
});
