import { Text } from 'react-native-paper';

export default function Heading(props) {
  return <Text variant="titleMedium" role="heading" aria-level={2} {...props} />;
}
