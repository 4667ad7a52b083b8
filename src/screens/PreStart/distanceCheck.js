import { formatRange } from '../../utils/format.js';

const DETAILS = {
  clear: (range) => `You are ${range} from the machine`,
  tooClose: (range) => `You may be too close: about ${range} from the machine`,
  tooFar: (range) => `You are ${range} away, too far to see around the machine`,
  unknown: () => 'This phone cannot tell how far away you are',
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
