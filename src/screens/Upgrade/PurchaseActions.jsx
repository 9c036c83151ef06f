import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Typography } from '../../components/common/Typography';
import { NO_VALUE } from '../../domain/format';
import { describeBillingError } from '../../hooks/billingMessages';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useRestorePurchase } from '../../hooks/useRestorePurchase';
import { selectIsPro } from '../../store/selectors';
import { buyPro } from '../../store/thunks/purchase';
import { usePrice } from './usePrice';

// Trying again cannot change these outcomes.
const FINAL_ERROR_CODES = ['pending', 'unavailable'];

function PriceRow({ price }) {
  const { colors } = useTheme();
  const isLoading = price.text === null && price.error === null;
  return (
    <Row accessible isSpread isWrapping style={styles.priceRow}>
      <Typography color="textSecondary">One-time price</Typography>
      {isLoading ? (
        <ActivityIndicator
          aria-label="Loading the price"
          color={colors.primary}
        />
      ) : (
        <Typography variant="figure">{price.text ?? NO_VALUE}</Typography>
      )}
    </Row>
  );
}

export function PurchaseActions({ onContinue }) {
  const dispatch = useDispatch();
  const isPro = useSelector(selectIsPro);
  const [wasProOnOpen] = useState(isPro);
  const [attemptCount, setAttemptCount] = useState(0);
  const price = usePrice(attemptCount);
  const restorePurchaseTask = useRestorePurchase();
  const buyTask = useAsyncTask(() => {
    setAttemptCount(count => count + 1);
    return dispatch(buyPro());
  });

  if (isPro) {
    const wasAlreadyOwned = wasProOnOpen || buyTask.result?.wasAlreadyOwned;
    return (
      <>
        <Notice
          tone="success"
          title="Pro unlocked"
          message={
            wasAlreadyOwned
              ? "You already own Lifetime Pro, so there's nothing to pay."
              : "Thank you. It's yours for good."
          }
        />
        <Button label="Continue" onPress={onContinue} />
      </>
    );
  }

  const error =
    buyTask.error ?? (price.error?.code === 'unavailable' ? price.error : null);
  const isFinal = FINAL_ERROR_CODES.includes(error?.code);
  return (
    <>
      {error && <Notice {...describeBillingError(error)} />}
      <PriceRow price={price} />
      <Button
        label={error && !isFinal ? 'Retry' : 'Buy'}
        isBusy={buyTask.isRunning}
        isDisabled={isFinal}
        onPress={buyTask.run}
      />
      <Button
        variant="text"
        label="Restore purchase"
        isBusy={restorePurchaseTask.isRunning}
        isDisabled={buyTask.isRunning}
        onPress={restorePurchaseTask.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  priceRow: { minHeight: 30 },
});
