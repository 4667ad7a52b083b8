import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.jsx';
import Heading from '../../components/Heading.jsx';
import IconAction from '../../components/IconAction.jsx';
import IconDisc from '../../components/IconDisc.jsx';
import MutedText from '../../components/MutedText.jsx';
import NameDialog from '../../components/NameDialog.jsx';
import RoleBadge from '../../components/RoleBadge.jsx';
import { useActions, useAppState } from '../../hooks/useApp.js';

export default function AccountCard() {
  const { setDisplayName } = useActions();
  const user = useAppState((state) => state.user);
  const offline = useAppState((state) => state.link === 'offline');
  const [editing, setEditing] = useState(false);

  return (
    <Card style={styles.card}>
      <IconDisc icon="person" size={56} />
      <View style={styles.words}>
        <Heading>{user.displayName || 'No name yet'}</Heading>
        <MutedText>{user.email}</MutedText>
        <RoleBadge role={user.role} />
      </View>
      <IconAction
        icon="create-outline"
        label="Change your name"
        disabled={offline}
        onPress={() => setEditing(true)}
        style={styles.edit}
      />
      {editing && (
        <NameDialog
          title="Your name"
          message="Your team sees it beside the missions you start and the commands you send."
          label="Display name"
          name={user.displayName}
          onSave={setDisplayName}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 4 },
  edit: { marginHorizontal: -10 },
});
