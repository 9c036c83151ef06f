import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';
import { Chip } from '../../components/common/Chip';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { FormActions } from '../../components/common/FormActions';
import { FieldError, TextField } from '../../components/common/FormField';
import { Figure } from '../../components/common/Figure';
import { HeroCard } from '../../components/common/HeroCard';
import { Row } from '../../components/common/Row';
import { Typography } from '../../components/common/Typography';
import { StackScreen } from '../../components/layout/StackScreen';
import { formatMoney } from '../../domain/format';
import { createTextSchema } from '../../hooks/fieldSchemas';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { selectCurrency } from '../../store/selectors';
import { changeCurrency } from '../../store/thunks/vehicles';

const COMMON_SYMBOLS = [
  '¥',
  '$',
  '€',
  '£',
  '₩',
  '₹',
  'kr',
  'CHF',
  'A$',
  'C$',
  'HK$',
  'R$',
];
const SAMPLE_AMOUNT = 24.5;

const schema = object({
  currency: createTextSchema('currency', 'Enter a symbol'),
});

export function CurrencyScreen() {
  const dispatch = useDispatch();
  const { form, values } = useValidatedForm({
    schema,
    defaultValues: { currency: useSelector(selectCurrency) },
  });
  const { closeScreen, dialogProps } = useDiscardGuard(form.formState.isDirty);
  const symbol = values.currency.trim();
  const saveTask = useAsyncTask(
    form.handleSubmit(async () => {
      await dispatch(changeCurrency(symbol));
      closeScreen();
    }),
  );

  return (
    <StackScreen
      isForm
      title="Currency symbol"
      footer={<FormActions saveLabel="Save symbol" saveTask={saveTask} />}
    >
      <HeroCard style={styles.preview}>
        <Figure
          isOnHero
          variant="largeFigure"
          label="Amounts will look like"
          value={formatMoney(SAMPLE_AMOUNT, symbol)}
        />
        <Typography variant="caption" color="onHeroSecondary">
          Only the symbol changes. Nothing is converted.
        </Typography>
      </HeroCard>
      <Row role="radiogroup" rowGap={8} isWrapping style={styles.symbols}>
        {COMMON_SYMBOLS.map(commonSymbol => (
          <View key={commonSymbol} style={styles.symbol}>
            <Chip
              role="radio"
              aria-checked={commonSymbol === symbol}
              isSelected={commonSymbol === symbol}
              label={commonSymbol}
              onPress={() =>
                form.setValue('currency', commonSymbol, { shouldDirty: true })
              }
            />
          </View>
        ))}
      </Row>
      <FormProvider {...form}>
        <View>
          <TextField
            name="currency"
            label="Or type your own"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FieldError name="currency" />
        </View>
      </FormProvider>
      <ConfirmDialog {...dialogProps} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 4 },
  symbols: { paddingVertical: 4 },
  symbol: { flexGrow: 1, flexBasis: '21%' },
});
