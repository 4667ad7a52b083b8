import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { COLUMN, GAP, PADDING } from '../constants/layout.js';
import { useAppState } from '../hooks/useApp.js';
import ActionButton from './ActionButton.jsx';
import Screen from './Screen.jsx';

/**
 * A manager's screen of cards above one button, `add`, that needs a connection. `whenEmpty` is shown
 * in place of no `items`, and `children` are the screen's dialogs.
 */
export default function ManagedList({ items, idOf, renderCard, whenEmpty, add, children }) {
  const offline = useAppState((state) => state.link === 'offline');

  return (
    <Screen scroll={false} footer={<ActionButton large icon="add" disabled={offline} {...add} />}>
      {items.length === 0 ? (
        whenEmpty
      ) : (
        <FlashList
          data={items}
          keyExtractor={idOf}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <View style={styles.row}>{renderCard(item)}</View>}
        />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: PADDING - GAP / 2 },
  row: { ...COLUMN, paddingHorizontal: PADDING, paddingVertical: GAP / 2 },
});
