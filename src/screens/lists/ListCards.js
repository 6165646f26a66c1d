import {FlatList, StyleSheet} from 'react-native';
import Skeleton from '~components/Common/Skeleton';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import {
  useAreListsRestored,
  useListIds,
  useListsSyncedAt,
} from '~hooks/useLists';
import {useListSyncQuery} from '~hooks/useListSync';
import useRefreshControl from '~hooks/useRefreshControl';
import {spacing} from '~theme/metrics';
import ListCard from './ListCard';
import ListNotices from './ListNotices';

/** The user's lists in every loading state. `onPress(listId)` should be stable. */
const ListCards = ({header, empty, onPress}) => {
  const query = useListSyncQuery();
  const refreshControl = useRefreshControl(query);
  const isRestored = useAreListsRestored();
  const syncedAt = useListsSyncedAt();
  const listIds = useListIds();
  const skeleton = <Skeleton cardCount={4} />;

  if (!isRestored) {
    return skeleton;
  }
  if (listIds.length === 0 && syncedAt === 0) {
    return (
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryBoundary>
    );
  }
  return (
    <>
      <ListNotices noticeStyle={styles.notice} />
      <FlatList
        data={listIds}
        keyExtractor={listId => listId}
        renderItem={({item}) => <ListCard listId={item} onPress={onPress} />}
        contentContainerStyle={styles.content}
        initialNumToRender={7}
        windowSize={5}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
    </>
  );
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: spacing.gutter, marginTop: spacing.gap},
  content: {flexGrow: 1, gap: spacing.gap, padding: spacing.gutter},
});

export default ListCards;
