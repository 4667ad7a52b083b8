import { useAppState } from '../hooks/useApp.js';
import { formatAge } from '../utils/format.js';

/** How long ago `at` was, for use inside a Text. It ticks without re-rendering its parent. */
export default function Age({ at }) {
  return useAppState((state) => formatAge(at, state.now));
}
