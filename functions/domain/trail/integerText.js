// Signed whole numbers as base64url text. Each character holds five bits, lowest first, and a sixth
// that says more follow. It uses arithmetic, not bit operators, since times need over 32 bits.

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const BASE = 32;
const DIGITS = new Uint8Array(128);
for (let digit = 0; digit < ALPHABET.length; digit += 1) DIGITS[ALPHABET.charCodeAt(digit)] = digit;

/** Positions are stored in steps of 1e-7 degrees: about a centimetre. */
export const STEPS_PER_DEGREE = 1e7;

export function writeIntegers(integers) {
  let text = '';
  for (const integer of integers) {
    let rest = integer < 0 ? -2 * integer - 1 : 2 * integer;
    for (; rest >= BASE; rest = Math.floor(rest / BASE)) text += ALPHABET[BASE + (rest % BASE)];
    text += ALPHABET[rest];
  }
  return text;
}

export function readIntegers(text) {
  let at = 0;
  return {
    hasMore: () => at < text.length,
    next() {
      let folded = 0;
      for (let weight = 1, digit = BASE; digit >= BASE; weight *= BASE, at += 1) {
        digit = DIGITS[text.charCodeAt(at)];
        folded += (digit % BASE) * weight;
      }
      return folded % 2 ? -(folded + 1) / 2 : folded / 2;
    },
  };
}
