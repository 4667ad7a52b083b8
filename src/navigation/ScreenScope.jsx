import { useIsFocused } from '@react-navigation/native';
import { use, useMemo } from 'react';
import { createStore } from 'zustand/vanilla';
import ErrorBoundary from '../components/ErrorBoundary.jsx';
import { AppContext } from '../hooks/useApp.js';

/** Screens under the top one stay mounted. They get a still copy of the store, and cost nothing. */
export default function ScreenScope({ children }) {
  const app = use(AppContext);
  const focused = useIsFocused();
  const scoped = useMemo(
    () => (focused ? app : { ...app, store: createStore(app.store.getState) }),
    [app, focused],
  );

  return (
    <AppContext value={scoped}>
      <ErrorBoundary title="This screen could not be shown">{children}</ErrorBoundary>
    </AppContext>
  );
}
