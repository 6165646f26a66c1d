import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';
import Notice from '~components/Common/Notice';
import OfflineNotice from '~components/Common/OfflineNotice';
import useColors from '~hooks/useColors';
import useIsOnline from '~hooks/useIsOnline';
import useRefreshControl from '~hooks/useRefreshControl';
import {spacing} from '~theme/metrics';
import QueryBoundary from './QueryBoundary';

const NextPageStatus = ({query}) => {
  const colors = useColors();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Notice tone="warning" message="More will load when you're online" />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <Notice
        message="Couldn't load more"
        actionLabel="Retry"
        onAction={() => query.fetchNextPage()}
      />
    );
  }
  return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
};

/**
 * A FlatList of the `items` of a plain or paged `query`, with every loading
 * state. `header` scrolls with the items; `empty` is an EmptyView.
 */
const QueryList = ({query, items, header, empty, skeleton, ...props}) => {
  const refreshControl = useRefreshControl(query);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
      query.fetchNextPage({cancelRefetch: false});
    }
  };

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {() => (
        <View style={styles.fill}>
          <OfflineNotice query={query} style={styles.notice} />
          <FlatList
            data={items}
            contentContainerStyle={styles.content}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            initialNumToRender={6}
            maxToRenderPerBatch={4}
            windowSize={7}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            refreshControl={refreshControl}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            ListFooterComponent={
              query.hasNextPage ? <NextPageStatus query={query} /> : null
            }
            {...props}
          />
        </View>
      )}
    </QueryBoundary>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  notice: {marginHorizontal: spacing.gutter, marginTop: spacing.gap},
  content: {flexGrow: 1, gap: spacing.gap, padding: spacing.gutter},
});

export default QueryList;
