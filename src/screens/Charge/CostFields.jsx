import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { estimateTextWidth } from '../../components/common/estimateTextWidth';
import { FieldError, NumberField } from '../../components/common/FormField';
import { WarningNotice } from '../../components/common/Notice';
import { Fill, Row } from '../../components/common/Row';
import { getEnergyWarning } from '../../domain/chargeWarnings';
import { formatNumberInput } from '../../domain/numberInput';
import { computeAmount, FREE_PRICE } from '../../domain/prices';
import { toNumberOrNull } from '../../hooks/fieldSchemas';
import { useFontScale } from '../../hooks/useFontScale';
import { useServices } from '../../hooks/useServices';
import { selectCurrency, selectVehicle } from '../../store/selectors';
import { PriceChips } from './PriceChips';

// Narrower fields would hide digits, so the two wrap onto separate lines.
const MIN_FIELD_WIDTH = 122;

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
  const minWidth = MIN_FIELD_WIDTH * useFontScale();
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
      <View>
        <Row gap={10} rowGap={8} isWrapping>
          <Fill style={{ minWidth }}>
            <NumberField
              name="energyKwh"
              label="Energy"
              unit="kWh"
              nextName="amount"
              onChangeText={handleEnergyChange}
            />
          </Fill>
          <Fill
            style={{ minWidth: minWidth + estimateTextWidth(currency, 16) }}
          >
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
        <PriceChips selectedPrice={selectedPrice} onSelect={selectPrice} />
      </View>
      {energyKwh !== null && (
        <WarningNotice message={getEnergyWarning(energyKwh, batteryKwh)} />
      )}
    </>
  );
}
