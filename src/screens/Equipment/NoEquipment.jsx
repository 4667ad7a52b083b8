import EmptyState from '../../components/EmptyState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import { useAppState } from '../../hooks/useApp.js';

/** An empty list of `things`, which may only mean that the farm has not been heard from yet. */
export default function NoEquipment({ things, icon, message }) {
  const loaded = useAppState((state) => state.loaded);
  const offline = useAppState((state) => state.link === 'offline');

  if (loaded) return <EmptyState icon={icon} title={`No ${things} yet`} message={message} />;
  if (!offline) return <LoadingState label={`Loading ${things}…`} />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="unknown"
      title={`No ${things} saved on this phone`}
      message="They will load when the connection is back."
    />
  );
}
