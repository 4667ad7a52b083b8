import { ScrollView, StyleSheet, View } from 'react-native';
import MapLayout from '../../components/MapLayout.jsx';
import { GAP, PADDING } from '../../constants/layout.js';
import { useIsWide } from '../../hooks/useIsWide.js';

/** Even on a phone, the passes stay in sight while the settings that shape them scroll. */
export default function ConfigureLayout({ preview, scrollRef, children }) {
  const wide = useIsWide();
  if (wide) return <MapLayout map={preview}>{children}</MapLayout>;
  return (
    <>
      <View style={styles.pinned}>{preview}</View>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.settings}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { height: '46%' },
  settings: { paddingHorizontal: PADDING, paddingVertical: GAP, gap: GAP },
});
