import { useIsFocused } from '@react-navigation/native';
import { use, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import ErrorBoundary from '../components/ErrorBoundary.jsx';
import { AppContext } from '../hooks/useApp.js';
import { COVERED } from './coveredScreens.js';

/** A screen mounts when it is first on top. Once covered, it gets a still copy of the store. */
export default function ScreenScope({ children }) {
  const app = use(AppContext);
  const focused = useIsFocused();
  const [opened, setOpened] = useState(focused);
  const scoped = useMemo(
    () => (focused ? app : { ...app, store: createStore(app.store.getState) }),
    [app, focused],
  );

  if (focused && !opened) setOpened(true);
  if (!opened) return null;

  return (
    <AppContext value={scoped}>
      <View style={[styles.fill, !focused && COVERED]}>
        <ErrorBoundary title="This screen could not be shown">{children}</ErrorBoundary>
      </View>
    </AppContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
