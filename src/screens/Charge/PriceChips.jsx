import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/common/Chip';
import { Row } from '../../components/common/Row';
import { Caption } from '../../components/common/Typography';
import { formatMoney } from '../../domain/format';
import {
  FREE_PRICE,
  roundPricePerKwh,
  suggestPrices,
} from '../../domain/prices';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectCurrency, selectRecords } from '../../store/selectors';

export function PriceChips({ selectedPrice, onSelect }) {
  const isNarrow = useIsNarrow();
  const currency = useSelector(selectCurrency);
  const records = useSelector(selectRecords);
  // Fixed while the form is open, so that `selectedPrice` stays one of them.
  const [prices] = useState(() => [...suggestPrices(records), FREE_PRICE]);

  return (
    <Row
      role="radiogroup"
      aria-label="Use a price"
      gap={6}
      isWrapping
      style={styles.row}
    >
      {!isNarrow && <Caption>Use a price</Caption>}
      {prices.map((price, index) => (
        <Chip
          key={index}
          isCompact
          role="radio"
          aria-checked={price === selectedPrice}
          isSelected={price === selectedPrice}
          label={
            price === FREE_PRICE
              ? 'Free'
              : `${formatMoney(roundPricePerKwh(price), currency)}/kWh`
          }
          onPress={() => onSelect(price)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 4, marginBottom: -4 },
});
