const STREAMS = ['liveStream', 'kitDownlink'];

/** The states that a link can be in. Each gives the fate of a request or of a chunk of an answer. */
export const WEATHER = {
  fair: () => null,
  lossy: (dice, { stream }) =>
    dice.chance(stream ? 0.1 : 0.35) ? { lost: dice.oneOf(['silently', 'reset']) } : null,
  jittery: (dice) => ({ delayMs: dice.between(0, 1200) }),
  slow: (dice) => ({ delayMs: dice.between(0, dice.chance(0.3) ? 14_000 : 4000) }),
  echoing: (dice) => ({
    delayMs: dice.between(0, 300),
    repeatAfterMs: dice.between(0, dice.oneOf([50, 12_000])),
  }),
  oneWay: (dice, { direction }) => (direction === 'down' ? { lost: 'silently' } : null),
  noCalls: (dice, { name }) => (STREAMS.includes(name) ? null : { lost: 'silently' }),
  dead: () => ({ lost: 'silently' }),
};
