import { FlatList, StyleSheet, View } from 'react-native';
import { Space } from '../../constants/theme.js';
import { usePageStyle } from './Page.js';
import QueryState from './QueryState.js';

/** A `keyOf` for a list that is searched: each keystroke then refills its rows, and builds no new ones. */
export const byPosition = (_, position) => String(position);

/** A page that lists a query's records, and asks a paged query for more as its end nears. */
export default function RecordList({
  query,
  records = query.data,
  keyOf,
  header,
  empty,
  renderRecord
}) {
  return (
    <FlatList
      data={records}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderRecord(item, index)}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={<QueryState query={query}>{empty}</QueryState>}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={usePageStyle()}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: Space.s } });
