import { createMessage, integerBetween, REQUIRED_MESSAGE, scalarNumber } from '../common/index.js';

const ARABIC_INDIC_ZERO = 0x0660;

function convertToLatinDigits(text) {
  return text.replace(/[٠-٩]/g, (digit) => digit.charCodeAt(0) - ARABIC_INDIC_ZERO);
}

/** Returns a Yup transform that parses text matching `pattern`, and casts other text to NaN. */
function createTextParser(pattern) {
  return (value, originalValue) => {
    if (typeof originalValue !== 'string') return value;
    const text = convertToLatinDigits(originalValue.trim()).replace(/[,٫]/, '.');
    if (text === '') return null;
    return pattern.test(text) ? Number(text) : NaN;
  };
}

/** An integer typed as text. "1.000" is refused, because it is 1 or 1000 depending on the locale. */
export function typedInteger(min, max) {
  return integerBetween(min, max).transform(createTextParser(/^\d+$/));
}

/** A number typed as text, with a decimal point or a decimal comma. */
export function typedDecimal() {
  return scalarNumber()
    .transform(createTextParser(/^-?(\d+\.?\d*|\.\d+)$/))
    .typeError(createMessage('setup:validation.notNumber'))
    .required(REQUIRED_MESSAGE);
}
