import { useMemo, useState } from 'react';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import ManagedList from '../../components/ManagedList.jsx';
import { useAppState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';
import ImplementDialog from './ImplementDialog.jsx';
import NoEquipment from './NoEquipment.jsx';

const NEW_IMPLEMENT = { name: '', defaultWidthM: null, retired: false };

const inUseFirst = (a, b) => a.retired - b.retired || a.name.localeCompare(b.name);

export default function ImplementsScreen() {
  const format = useFormat();
  const byId = useAppState((state) => state.implements);
  const sorted = useMemo(() => Object.values(byId).sort(inUseFirst), [byId]);
  const [editing, setEditing] = useState(null);

  return (
    <ManagedList
      items={sorted}
      idOf={({ id }) => id}
      renderCard={(implement) => (
        <Card onPress={() => setEditing(implement)}>
          <InfoRow
            icon="construct"
            label={implement.name}
            value={format.width(implement.defaultWidthM)}
            right={<Icon name="chevron-forward" />}
            {...(implement.retired && { icon: 'archive', tone: 'unknown', detail: 'Retired' })}
          />
        </Card>
      )}
      whenEmpty={
        <NoEquipment
          things="implements"
          icon="construct"
          message="Add one here. Those named in the planner's tasks appear by themselves."
        />
      }
      add={{ label: 'Add an implement', onPress: () => setEditing(NEW_IMPLEMENT) }}
    >
      {editing && <ImplementDialog implement={editing} onClose={() => setEditing(null)} />}
    </ManagedList>
  );
}
