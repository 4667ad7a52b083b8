import { widthSchema } from '@swathline/domain/missionConfig.js';
import { planInSteps } from '@swathline/domain/planning/planRoute.js';
import { useEffect, useMemo, useState } from 'react';

// Half a frame of planning at a time leaves the other half to the slider.
const SLICE_MS = 8;
const SETTLE_MS = 50;

const validWidth = widthSchema();

/** Plans in slices, and gives a function that abandons the work. */
function planInBackground({ geometry, settings }, finish) {
  const steps = planInSteps(geometry, settings);
  let timer = setTimeout(work, SETTLE_MS);
  function work() {
    const until = performance.now() + SLICE_MS;
    try {
      let step = steps.next();
      while (!step.done && performance.now() < until) step = steps.next();
      if (step.done) finish(step.value);
      else timer = setTimeout(work);
    } catch (error) {
      finish({ problem: error.message });
    }
  }
  return () => clearTimeout(timer);
}

/**
 * What a mission would drive with these settings: `{ route, passes, totalAreaHa }` or `{ problem }`.
 * Saved settings show the stored route itself. While a new plan is `pending`, the last one stays.
 */
export function usePlan({ mission, geometry, stale }, { widthM, headlandTurns }) {
  const { routeBy, config, state, passes, totalAreaHa } = mission;
  const valid = validWidth.isValidSync(widthM);
  const stored =
    state !== 'draft' &&
    !stale &&
    widthM === config.widthM &&
    headlandTurns === config.headlandTurns;
  const request = useMemo(
    () => ({ geometry: { ...geometry, routeBy }, settings: { widthM, headlandTurns } }),
    [geometry, routeBy, widthM, headlandTurns],
  );
  const [made, setMade] = useState({ route: geometry.route });

  useEffect(() => {
    if (stored || !valid) return undefined;
    return planInBackground(request, (plan) => setMade({ ...plan, request }));
  }, [request, stored, valid]);

  if (stored) return { route: geometry.route, passes, totalAreaHa };
  if (!valid) return routeBy === 'app' ? {} : { route: geometry.route, passes };
  return { ...made, pending: made.request !== request };
}
