import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';

// A fix must stay fresh while the operator stands still, so no movement is asked for.
const EVERY_FEW_SECONDS = { accuracy: Accuracy.Highest, timeInterval: 3000, distanceInterval: 0 };

/**
 * Reports where this device is as `{ position, accuracyM, ageMs }` until the returned function is
 * called. Without permission or a receiver it reports nothing.
 */
export function watch(onFix) {
  const report = ({ coords, timestamp }) =>
    onFix({
      position: [coords.longitude, coords.latitude],
      accuracyM: coords.accuracy,
      // The first fix may be one that the system remembered.
      ageMs: Math.max(0, Date.now() - timestamp),
    });
  const started = requestForegroundPermissionsAsync()
    .then(({ granted }) => (granted ? watchPositionAsync(EVERY_FEW_SECONDS, report) : null))
    .catch(() => null);

  return () => {
    started.then((subscription) => subscription?.remove());
  };
}
