import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { Separator } from './RowGroup';

interface RowListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** From `useScreenScrollProps` or `useSheetScrollProps`. */
  scrollProps: Partial<FlatListProps<Item>>;
  header?: ReactNode;
  footer?: ReactNode;
}

const INITIAL_ROW_COUNT = 20;

/** The virtualized form of a `RowGroup`. */
export function RowList<Item>({ items, scrollProps, ...props }: RowListProps<Item>) {
  const { colors } = useTheme();
  return (
    <FlatList
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      data={items}
      keyExtractor={props.getKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={<View style={styles.header}>{props.header}</View>}
      ListFooterComponent={<View style={styles.footer}>{props.footer}</View>}
      renderItem={({ item, index }) => (
        <View
          style={[
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Separator />}
          {props.renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
