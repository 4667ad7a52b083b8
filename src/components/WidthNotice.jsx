import { widthMismatch } from '@swathline/domain/missionConfig.js';
import { useFormat } from '../hooks/useFormat.js';
import Notice from './Notice.jsx';

/** What working a fixed route at another width than its own leaves between the passes. */
export default function WidthNotice({ plannedWidthM, widthM }) {
  const format = useFormat();
  const mismatch = widthMismatch(plannedWidthM, widthM);
  if (!mismatch) return null;

  return (
    <Notice
      tone="warning"
      title={`${format.width(mismatch.differenceM)} ${mismatch.kind} between passes`}
      message={`The route was planned for a width of ${format.width(plannedWidthM)}.`}
    />
  );
}
