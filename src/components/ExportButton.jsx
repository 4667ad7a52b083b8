import { useServices } from '../hooks/useApp.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import ActionButton from './ActionButton.jsx';
import Notice from './Notice.jsx';

/** Hands the user the file that `makeFile` resolves to, and says so if that fails. */
export default function ExportButton({ makeFile, ...props }) {
  const { shareFile } = useServices();
  const { run, busy, error } = useAsyncAction(async () => shareFile(await makeFile()));
  return (
    <>
      {error ? <Notice tone="fault" title="The export failed" message={error} /> : null}
      <ActionButton kind="secondary" icon="download-outline" busy={busy} onPress={run} {...props} />
    </>
  );
}
