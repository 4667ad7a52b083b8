import EmptyState from '../../components/EmptyState.jsx';
import ErrorState from '../../components/ErrorState.jsx';
import LoadingState from '../../components/LoadingState.jsx';

/** Why there is no team to show yet. */
export default function TeamPending({ team: { error, offline, reload } }) {
  if (offline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="unknown"
        title="The team is not saved on this phone"
        message="It will load when the connection is back."
      />
    );
  }
  if (error) {
    return <ErrorState title="The team could not be loaded" message={error} onRetry={reload} />;
  }
  return <LoadingState label="Loading the team…" />;
}
