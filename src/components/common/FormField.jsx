import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { FONTS, RADII, SPACING } from '../../config/tokens';
import { NUMBER_LIMITS } from '../../domain/limits';
import { formatNumberInput, parseNumberInput } from '../../domain/numberInput';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { estimateTextWidth } from './estimateTextWidth';
import { Caption, Typography } from './Typography';

// The outlined input has a fixed height, which larger text would overflow.
const MAX_INPUT_FONT_SCALE = 1.5;

/** The validation message of the field `name` in the surrounding FormProvider. */
export function FieldError({ name }) {
  const message = useFormContext().formState.errors[name]?.message;
  useAnnouncement(message);
  return message ? (
    <Typography
      variant="caption"
      color="error"
      role="alert"
      style={styles.message}
    >
      {message}
    </Typography>
  ) : null;
}

export function FieldHint({ children }) {
  return <Caption style={styles.message}>{children}</Caption>;
}

/**
 * An outlined input for the field `name`. The return key moves to `nextName`.
 * `formatOnBlur(text)` returns the text to show once the field loses focus.
 */
export function TextField({
  name,
  label,
  unit,
  prefix,
  nextName,
  isOnCard = false,
  multiline = false,
  formatOnBlur,
  onChangeText,
  ...inputProps
}) {
  const { colors } = useTheme();
  const { setFocus, trigger } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ name });

  function handleChangeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  function handleBlur() {
    onBlur();
    // A blank required field is reported on saving, not while moving around.
    if (value !== '') {
      onChange(formatOnBlur?.(value) ?? value);
      trigger(name);
    }
  }

  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      }
    : { returnKeyType: multiline ? 'default' : 'done' };

  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        error={invalid}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        left={prefix && <TextInput.Affix text={prefix} />}
        style={{ backgroundColor: isOnCard ? colors.card : colors.background }}
        outlineStyle={styles.outline}
        contentStyle={[
          !multiline && styles.singleLineText,
          unit && {
            paddingRight: SPACING.margin + estimateTextWidth(unit, 15),
          },
        ]}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        {...returnKeyProps}
        {...inputProps}
      />
      {unit && (
        <View style={styles.unit}>
          <Typography color="textSecondary" maxFontSizeMultiplier={1}>
            {unit}
          </Typography>
        </View>
      )}
    </View>
  );
}

/** A TextField for a key of `NUMBER_LIMITS`. It shows the rounded value on blur. */
export function NumberField({ name, ...fieldProps }) {
  function formatText(text) {
    const { value, error } = parseNumberInput(text, name);
    return error ? text : formatNumberInput(value, name);
  }

  return (
    <TextField
      name={name}
      inputMode={NUMBER_LIMITS[name].decimals === 0 ? 'numeric' : 'decimal'}
      formatOnBlur={formatText}
      {...fieldProps}
    />
  );
}

/** The optional note of a vehicle or a charge. */
export function NoteField() {
  return (
    <View>
      <TextField name="note" label="Note (optional)" multiline />
      <FieldError name="note" />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: 5, paddingLeft: 14 },
  outline: { borderRadius: RADII.input },
  singleLineText: { fontFamily: FONTS.semiBold },
  unit: {
    position: 'absolute',
    top: 6,
    right: 14,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
