import { LRUCache } from 'lru-cache';
import { bearerOf, idTokenOf, memberBehind, signedIn } from './caller.js';

// Outlasts the 1 s hold, and stays under the 5 s in which a removal or demotion must bite.
const checkedAhead = new LRUCache({ max: 1000, ttl: 3000 });

const check = async (request) => memberBehind(signedIn(await idTokenOf(request)), 'operator', {});

/** Checks an operator while they hold Emergency Stop, so that the stop need not wait for it. */
export async function checkAhead(request) {
  const start = performance.now();
  checkedAhead.set(bearerOf(request), await check(request), { start });
}

/** A check ahead that is late, lost or on another instance is never waited for. */
export const operatorBehind = (request) => checkedAhead.get(bearerOf(request)) ?? check(request);
