import { string } from 'yup';
import { fitsTextLimit, TEXT_LIMITS } from '../domain/limits';
import { parseNumberInput } from '../domain/numberInput';

// Form values are the typed text. These schemas apply the domain's rules to it.

/** `getError(text, values, context)` returns the owner's message, or a falsy value when valid. */
function createSchema(getError) {
  return string().test((text, { parent, options, createError }) => {
    const message = getError(text, parent, options.context);
    return message ? createError({ message }) : true;
  });
}

/** `getRuleError(values, context)` checks a cross-field rule once the number parses. */
export function createNumberSchema(field, getRuleError) {
  return createSchema(
    (text, values, context) =>
      parseNumberInput(text, field).error ?? getRuleError?.(values, context),
  );
}

/** The field is optional unless `requiredMessage` is given. */
export function createTextSchema(field, requiredMessage) {
  return createSchema(text => {
    if (text.trim() === '') {
      return requiredMessage;
    }
    return (
      !fitsTextLimit(text.trim(), field) &&
      `Use at most ${TEXT_LIMITS[field]} characters`
    );
  });
}

/** Returns null for blank or invalid `text`. */
export function toNumberOrNull(text, field) {
  return parseNumberInput(text, field).value ?? null;
}

export function toTextOrNull(text) {
  return text.trim() || null;
}
