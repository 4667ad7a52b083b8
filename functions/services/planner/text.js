const NAME_LENGTH = 80;
const MARKED_ENCODINGS = { fffe: 'utf-16le', feff: 'utf-16be', efbb: 'utf-8' };

/** A file's text. A byte-order mark outranks the encoding that the file declares. */
export const textOf = (bytes, declared = 'utf-8') =>
  new TextDecoder(MARKED_ENCODINGS[bytes.toString('hex', 0, 2)] ?? declared).decode(bytes);

/** A name from a file as one tidy line, or null if there is none. */
export function nameOf(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const line = String(value)
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ');
  return line.trim().slice(0, NAME_LENGTH).toWellFormed() || null;
}

/** A number that a file may hold as text, with a decimal point or comma; otherwise NaN. */
export function numberOf(value) {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() ? Number(value.replace(',', '.')) : NaN;
}
