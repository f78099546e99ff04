import { isValid, parseISO } from 'date-fns';
import { number, string } from 'yup';

/** Returns a Yup message that resolves to `{ key, params }`, which the app translates. */
export function createMessage(key, params) {
  return () => ({ key, params });
}

export const REQUIRED_MESSAGE = createMessage('common:validation.required');
export const INVALID_MESSAGE = createMessage('common:validation.invalid');

const convertEmptyToNull = (value, originalValue) => (originalValue === '' ? null : value);

/** Yup's own `trim` and `lowercase` throw a TypeError for an array or an object. */
const createTextTransform = (convertText) => (value) =>
  typeof value === 'string' ? convertText(value) : value;

export function requiredText(maxLength) {
  return string()
    .transform(createTextTransform((text) => text.trim()))
    .max(maxLength, createMessage('common:validation.tooLong', { count: maxLength }))
    .required(REQUIRED_MESSAGE);
}

export function optionalText(maxLength) {
  return requiredText(maxLength).notRequired().default('');
}

/** Makes `schema` optional: an empty or absent value casts to null. */
export function nullWhenEmpty(schema) {
  return schema.transform(convertEmptyToNull).notRequired().default(null);
}

/** A Firestore document id that is safe inside a path. */
export function documentId() {
  return string()
    .matches(/^[A-Za-z0-9][\w-]{0,127}$/, { message: INVALID_MESSAGE, excludeEmptyString: true })
    .required(REQUIRED_MESSAGE);
}

/** Yup's own `number` casts the array [1, 2] to 1. */
export function scalarNumber() {
  return number().transform((value, originalValue) => (Array.isArray(originalValue) ? NaN : value));
}

export function integerBetween(min, max) {
  const message = createMessage('common:validation.integerBetween', { min, max });
  return scalarNumber()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .required(REQUIRED_MESSAGE);
}

/** A calendar date as `YYYY-MM-DD`. */
export function isoDate() {
  const isCalendarDate = (value) => /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
  return string()
    .test('isoDate', INVALID_MESSAGE, (value) => !value || isCalendarDate(value))
    .required(REQUIRED_MESSAGE);
}

export function emailAddress() {
  return requiredText(254)
    .transform(createTextTransform((text) => text.toLowerCase()))
    .email(createMessage('common:validation.email'));
}
