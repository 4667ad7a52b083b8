export const LIMITS = {
  machinesPerFarm: 500,
  missionsPerFarm: 20_000,
  routeVertices: 200_000,
  plannerBytes: 20_000_000,
  kitPostBytes: 256_000,
  kitPostsPerSecond: 10,
  plansPerKit: 20,
};
