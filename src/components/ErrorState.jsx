import EmptyState from './EmptyState.jsx';

export default function ErrorState({ title, message, onRetry }) {
  const action = onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry };
  return <EmptyState tone="warning" title={title} message={message} action={action} />;
}
