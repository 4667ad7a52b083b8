import { decodePolygons } from '@swathline/domain/report/polygonCodec.js';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import ErrorState from '../../components/ErrorState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import FieldMap from '../../components/map/FieldMap.jsx';
import { useMissionRoute } from '../../hooks/useRoute.js';
import { useTrails } from '../../hooks/useTrail.js';

/** The ground as the run left it or, during a replay, the run at that `moment`. */
export default function CoverageMap({ mission, map, moment }) {
  const { geometry, error, retry } = useMissionRoute(mission);
  const earlierTrails = useTrails(mission.earlierIds);
  const ground = useMemo(
    () => ({
      missed: decodePolygons(map.missed),
      covered: decodePolygons(map.covered),
      doubled: decodePolygons(map.doubled),
    }),
    [map],
  );

  if (error) return <ErrorState title="The field could not be loaded" onRetry={retry} />;
  if (!geometry) return <LoadingState label="Loading the field…" />;

  const { trail, ...place } = moment ?? {};
  const machine = { id: mission.machineId, name: mission.machineName, live: false, ...place };
  return (
    <FieldMap
      boundary={geometry.boundary}
      earlierTrails={earlierTrails}
      {...(moment ? { route: geometry.route, trail, machines: [machine] } : { ground })}
      style={StyleSheet.absoluteFill}
    />
  );
}
