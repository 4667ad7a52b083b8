import { formatRange } from '../../utils/format.js';

const DETAILS = {
  clear: (range) => `You are ${range} away`,
  tooClose: (range) => `You may be too close: about ${range} away`,
  tooFar: (range) => `You are ${range} away, too far to see who is near`,
  unknown: () => 'This phone cannot tell where you are',
};

/** The checklist's row for `operatorDistance`, which a confirmation by hand also passes. */
export function distanceCheck({ verdict, distanceM }, confirmed, format) {
  const byHand = confirmed && verdict !== 'clear';
  return {
    id: 'distance',
    label: 'Your distance',
    result: confirmed || verdict === 'clear' ? 'pass' : 'block',
    detail: byHand
      ? 'You confirmed that everyone is clear'
      : DETAILS[verdict](formatRange(distanceM, format)),
  };
}
