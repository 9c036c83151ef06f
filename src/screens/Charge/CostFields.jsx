import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/common/Chip';
import { FieldError, NumberField } from '../../components/common/FormField';
import { WarningNotice } from '../../components/common/Notice';
import { Fill, Row } from '../../components/common/Row';
import { Caption } from '../../components/common/Typography';
import { getEnergyWarning } from '../../domain/chargeWarnings';
import { formatMoney } from '../../domain/format';
import { formatNumberInput } from '../../domain/numberInput';
import {
  computeAmount,
  FREE_PRICE,
  roundPricePerKwh,
  suggestPrices,
} from '../../domain/prices';
import { toNumberOrNull } from '../../hooks/fieldSchemas';
import { useServices } from '../../hooks/useServices';
import {
  selectCurrency,
  selectRecords,
  selectVehicle,
} from '../../store/selectors';

function formatAmountAtPrice(price, energyKwh) {
  if (price === FREE_PRICE) {
    return '0';
  }
  return energyKwh === null
    ? ''
    : formatNumberInput(computeAmount(price, energyKwh), 'amount');
}

/** Energy and amount. A selected price keeps the amount in step until one is typed. */
export function CostFields({ energyKwh }) {
  const { setValue } = useFormContext();
  const { haptics } = useServices();
  const currency = useSelector(selectCurrency);
  const { batteryKwh } = useSelector(selectVehicle);
  const records = useSelector(selectRecords);
  const [prices] = useState(() => [...suggestPrices(records), FREE_PRICE]);
  const [selectedPrice, setSelectedPrice] = useState(null);

  function fillAmount(price, pricedEnergyKwh) {
    setValue('amount', formatAmountAtPrice(price, pricedEnergyKwh), {
      shouldDirty: true,
    });
  }

  function selectPrice(price) {
    haptics.signalSelection();
    setSelectedPrice(price);
    fillAmount(price, energyKwh);
  }

  function handleEnergyChange(text) {
    if (selectedPrice) {
      fillAmount(selectedPrice, toNumberOrNull(text, 'energyKwh'));
    }
  }

  return (
    <>
      <View style={styles.fields}>
        <Row gap={10} align="flex-start">
          <Fill>
            <NumberField
              name="energyKwh"
              label="Energy"
              unit="kWh"
              nextName="amount"
              onChangeText={handleEnergyChange}
            />
          </Fill>
          <Fill>
            <NumberField
              name="amount"
              label="Amount"
              prefix={currency}
              nextName="socBefore"
              onChangeText={() => setSelectedPrice(null)}
            />
          </Fill>
        </Row>
        <FieldError name="energyKwh" />
        <FieldError name="amount" />
        <Row role="radiogroup" gap={6} isWrapping style={styles.prices}>
          <Caption>Use a price</Caption>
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
              onPress={() => selectPrice(price)}
            />
          ))}
        </Row>
      </View>
      {energyKwh !== null && (
        <WarningNotice message={getEnergyWarning(energyKwh, batteryKwh)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: -2, marginBottom: -4 },
  prices: { marginTop: 4 },
});
