import { CONNECTION_LOST } from '@swathline/domain/connection.js';
import { Text } from 'react-native-paper';
import { useAppState } from '../hooks/useApp.js';
import { useConnection } from '../hooks/useMachine.js';
import Age from './Age.jsx';
import Notice from './Notice.jsx';

/** Silent while this phone is offline, since it then cannot tell how the machine's link is. */
export default function ConnectionNotice({ machine }) {
  const hearsServer = useAppState((state) => state.link === 'live');
  const connection = useConnection(machine.id);

  if (!hearsServer || connection === 'online') return null;

  return (
    <Notice tone="warning" icon="cloud-offline" title={CONNECTION_LOST}>
      <Text variant="bodyMedium">
        Last heard: <Age at={machine.lastSeenAt} />
      </Text>
    </Notice>
  );
}
