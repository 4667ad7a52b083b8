// A kit numbers what it sends by `boot` and `seq`. A range is `{ boot, from, to }`, ends included.

export const bySequence = (a, b) => a.boot - b.boot || a.seq - b.seq;

export const isAfter = (item, other) => !other || bySequence(item, other) > 0;

/** Ranges in order, with those that touch made one. */
export function mergeRanges(ranges) {
  const merged = [];
  for (const range of [...ranges].sort((a, b) => a.boot - b.boot || a.from - b.from)) {
    const last = merged.at(-1);
    if (last?.boot === range.boot && range.from <= last.to + 1) {
      last.to = Math.max(last.to, range.to);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

export const rangesOf = (items) =>
  mergeRanges(items.map(({ boot, seq }) => ({ boot, from: seq, to: seq })));

export const inRanges = (ranges, { boot, seq }) =>
  ranges.some((range) => range.boot === boot && range.from <= seq && seq <= range.to);

/** The items that `ranges` does not hold, each once and in order. */
export const unseen = (ranges, items) =>
  items
    .filter((item) => !inRanges(ranges, item))
    .sort(bySequence)
    .filter((item, index, sorted) => isAfter(item, sorted[index - 1]));
