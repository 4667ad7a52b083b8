import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLivePosition } from '../hooks/useMachine.js';
import { useMissionRoute } from '../hooks/useRoute.js';
import { useTrail, useTrails } from '../hooks/useTrail.js';
import { markerOf, selfPauseReason } from '../utils/machineFacts.js';
import Age from './Age.jsx';
import FieldMap from './map/FieldMap.jsx';
import Notice from './Notice.jsx';
import StatusBadge from './StatusBadge.jsx';

/** One machine where it is now, on the field of `mission` if it has one. */
export default function MachineMap({ machine, mission, operator }) {
  const { geometry, error, retry } = useMissionRoute(mission);
  const trail = useTrail(mission?.id);
  const earlierTrails = useTrails(mission?.earlierIds);
  const live = useHasLivePosition(machine.id);
  const markers = useMemo(() => markerOf(machine, live), [machine, live]);
  const age = (
    <>
      Position from <Age at={machine.positionAt} />
    </>
  );

  return (
    <View style={styles.frame}>
      <FieldMap
        boundary={geometry?.boundary}
        route={geometry?.route}
        widthM={mission?.config.widthM}
        trail={trail}
        earlierTrails={earlierTrails}
        machines={markers}
        operator={operator}
        hazard={selfPauseReason(mission) ? markers[0]?.position : undefined}
        follow
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.notes}>
        {live ? null : (
          <StatusBadge
            tone="warning"
            icon="time"
            label={markers.length ? age : 'No position yet'}
          />
        )}
        {error ? (
          <Notice
            tone="warning"
            title="The route could not be loaded"
            action={{ label: 'Try again', onPress: retry }}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  notes: { position: 'absolute', top: 8, left: 8, width: 230, gap: 8, pointerEvents: 'box-none' },
});
