import { distanceToSegment, frameAt } from '@swathline/domain/geometry/frame.js';
import { withinReach } from './field.js';

const STRAIGHT_WITHIN_M = 0.1;
const SHORTEST_LINE_M = 1;

/** Why passes cannot follow a pattern, or null if they can. */
function flawOf({ shape, line }, origin) {
  if (shape) return `is ${shape}`;
  if (line.length < 2) return 'is incomplete';
  if (!withinReach(origin, line)) return 'is not near the field';
  const points = line.map(frameAt(line[0]).toXY);
  const [a, b] = [points[0], points.at(-1)];
  if (points.some((point) => distanceToSegment(point, a, b) > STRAIGHT_WITHIN_M))
    return 'is curved';
  return Math.hypot(b.x, b.y) < SHORTEST_LINE_M ? 'is too short' : null;
}

const titleOf = ({ name }) => (name ? `guidance line “${name}”` : 'guidance line');

/**
 * Picks the first straight one of a task's patterns, and says what is not followed. A pattern is
 * `{ name, line, shape }`, where `shape` describes one that the file declares not to be straight.
 */
export function chooseGuidance(patterns, boundary) {
  const flaws = patterns.map((pattern) => flawOf(pattern, boundary[0][0][0]));
  const chosen = patterns[flaws.indexOf(null)];
  const notes = [];
  if (!chosen && patterns.length > 0) {
    notes.push(
      `The ${titleOf(patterns[0])} ${flaws[0]} and is not followed. Passes run straight, in the direction with the fewest turns.`,
    );
  } else if (patterns.length > 1) {
    notes.push(
      `Passes follow the straight ${titleOf(chosen)}. The task's other patterns, curved or not, are not followed.`,
    );
  }
  return { guidance: chosen ? [chosen.line[0], chosen.line.at(-1)] : null, notes };
}
