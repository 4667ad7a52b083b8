import { number } from 'yup';

/** Reads a number as people type it, so `7,5` and ` 7.5 ` are the same. NaN for anything else. */
export function parseTypedNumber(text) {
  const plain = String(text).normalize('NFKC').trim().replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** A required number within `range`. `show` writes a limit with its unit. */
export function numberWithin(label, { min, max }, show) {
  const message = `${label} must be between ${show(min)} and ${show(max)}`;
  return number()
    .transform((value, typed) => (typeof typed === 'string' ? parseTypedNumber(typed) : value))
    .typeError(`${label} must be a number`)
    .required(message)
    .min(min, message)
    .max(max, message);
}
