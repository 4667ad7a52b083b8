import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AlertBanner from '../components/alerts/AlertBanner.jsx';
import Heading from '../components/Heading.jsx';
import IconAction from '../components/IconAction.jsx';
import { MAX_LABEL_SCALE } from '../constants/layout.js';
import { useAppState } from '../hooks/useApp.js';
import { COVERED } from './coveredScreens.js';

/** What the screen is about, so that nobody commands one machine while thinking of another. */
function subjectOf(state, { machineId, missionId } = {}) {
  if (machineId) return state.machines[machineId]?.name;
  if (!missionId) return state.farm?.name;
  const mission = state.missions[missionId];
  const machineName = state.machines[mission?.machineId]?.name ?? mission?.machineName;
  return mission && `${machineName} · ${mission.name}`;
}

export default function ScreenHeader({ navigation, route, options, back }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const subject = useAppState((state) => subjectOf(state, route.params));
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_LABEL_SCALE };
  const ground = { backgroundColor: colors.header, paddingTop: top };

  return (
    <View
      role="banner"
      style={[ground, { paddingLeft: left, paddingRight: right }, !focused && COVERED]}
    >
      <View style={styles.bar}>
        {back ? (
          <IconAction
            icon="arrow-back"
            label="Back"
            color={colors.onHeader}
            onPress={navigation.goBack}
          />
        ) : null}
        <View style={[styles.words, !back && styles.first]}>
          <Heading
            variant="titleLarge"
            aria-level={1}
            style={{ color: colors.onHeader }}
            {...oneLine}
          >
            {options.title}
          </Heading>
          {subject ? (
            <Text variant="bodyMedium" style={{ color: colors.onHeaderMuted }} {...oneLine}>
              {subject}
            </Text>
          ) : null}
        </View>
        {options.headerRight?.()}
      </View>
      {/* Part of the header, so that it pushes the screen down and never covers a control. */}
      {focused ? (
        <AlertBanner onOpen={({ machineId }) => navigation.navigate('Machine', { machineId })} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 56, padding: 4 },
  words: { flex: 1, marginRight: 8 },
  first: { marginLeft: 12 },
});
