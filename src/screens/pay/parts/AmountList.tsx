import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../../components/layout/Stack';
import { SyncedList } from '../../../components/layout/SyncedList';
import { SyncedScreen } from '../../../components/layout/SyncedScreen';
import { radius, space } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';

function Hairline(): React.JSX.Element {
  return <View style={styles.hairline} />;
}

interface AmountListProps<Item> {
  title: string;
  /** Above the rows. */
  summary?: ReactElement;
  data: readonly Item[];
  initialNumToRender?: number;
  /** A heading is drawn wherever this changes. It is asked only of the rows that are drawn. */
  groupOf?: (item: Item) => string;
  renderHeading?: (item: Item) => ReactElement;
  renderRow: (item: Item) => ReactElement;
  empty: ReactNode;
}

/** A screen of `AmountRow`s of any length, each group of them joined into one card. */
export function AmountList<Item extends { id: string }>({
  title,
  summary,
  data,
  groupOf = () => '',
  renderHeading,
  renderRow,
  ...list
}: AmountListProps<Item>): React.JSX.Element {
  const { colors } = useTheme();
  const groupAt = (index: number): string | undefined => {
    const item = data[index];
    return item && groupOf(item);
  };
  return (
    <SyncedScreen title={title}>
      <SyncedList
        {...list}
        data={data}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={summary}
        ListHeaderComponentStyle={styles.summary}
        renderItem={({ item, index }) => {
          const group = groupOf(item);
          const first = group !== groupAt(index - 1);
          const last = group !== groupAt(index + 1);
          return (
            <Stack gap="sm">
              {first && renderHeading?.(item)}
              <View
                style={[
                  { backgroundColor: colors.card },
                  first && styles.first,
                  last && styles.last,
                ]}
              >
                {renderRow(item)}
              </View>
            </Stack>
          );
        }}
      />
    </SyncedScreen>
  );
}

const styles = StyleSheet.create({
  hairline: { height: 1 },
  summary: { paddingBottom: space.lg },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: space.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
