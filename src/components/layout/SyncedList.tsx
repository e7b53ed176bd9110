import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, type RefObject, useRef } from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../../hooks/useRefresh';
import { space } from '../../themes/metrics';
import { OnceSynced } from '../feedback/OnceSynced';

/** Not a `gap`: when the edge of its window falls between two rows, a list draws every row that it has. */
function Separator(): React.JSX.Element {
  return <View style={styles.separator} />;
}

interface SyncedListProps<Item> extends FlatListProps<Item> {
  /** An `EmptyState`. */
  empty: ReactNode;
  ref?: RefObject<FlatList<Item> | null>;
}

/** A list read from the cache, which pulling syncs. It draws only the rows near the screen. */
export function SyncedList<Item extends { id: string }>({
  empty,
  ref,
  contentContainerStyle,
  ...props
}: SyncedListProps<Item>): React.JSX.Element {
  const { bottom } = useSafeAreaInsets();
  const refresh = useRefresh();
  const ownRef = useRef<FlatList<Item>>(null);
  const list = ref ?? ownRef;
  useScrollToTop(list);
  return (
    <FlatList
      ref={list}
      // A screenful, which the first frame waits for. A list of taller or shorter rows gives its own.
      initialNumToRender={7}
      windowSize={3}
      maxToRenderPerBatch={4}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refresh} />}
      ListEmptyComponent={<OnceSynced>{empty}</OnceSynced>}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + space.xxl },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: space.md },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});
