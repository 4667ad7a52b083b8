import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import AppFrame from './src/components/AppFrame.jsx';
import { AppContext } from './src/hooks/useApp.js';
import AppStack from './src/navigation/AppStack.jsx';
import { createAppStore } from './src/store/index.js';

export default function App({ services }) {
  const [app] = useState(() => ({ ...createAppStore(services), services }));
  const theme = useStore(app.store, (state) => state.prefs.theme);
  const ready = useStore(app.store, (state) => state.session !== 'loading');

  useEffect(() => app.start(), [app]);

  return (
    <AppContext value={app}>
      <AppFrame theme={theme} ready={ready}>
        <AppStack />
      </AppFrame>
    </AppContext>
  );
}
