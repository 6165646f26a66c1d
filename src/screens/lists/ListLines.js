import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import FieldRevealContext from '~context/FieldRevealContext';
import useListActions from '~hooks/useListActions';
import useListFieldReveal from '~hooks/useListFieldReveal';
import {useListSyncQuery} from '~hooks/useListSync';
import useRefreshControl from '~hooks/useRefreshControl';
import {spacing} from '~theme/metrics';
import ListLineRow from './ListLineRow';
import MoveLineSheet from './MoveLineSheet';

// At 0 the drag gesture takes over pull to refresh and the back swipe.
const DRAG_ACTIVATION_DISTANCE = 20;

// The list detects a new order by joining its keys, so "1","11" must not equal "11","1".
const getKey = productId => `line-${productId}`;

/** The reorderable lines of a list, with `header` above the first. */
const ListLines = ({listId, productIds, header}) => {
  const navigation = useNavigation();
  const {moveLine} = useListActions();
  const {refetch} = useListSyncQuery();
  const [isDragging, setIsDragging] = useState(false);
  // On Android, pull to refresh would intercept a downward drag at the top.
  const refreshControl = useRefreshControl({refetch}, {isEnabled: !isDragging});
  const {controller, listProps} = useListFieldReveal();
  const [moveSheet, setMoveSheet] = useState({isOpen: false});

  const openMoveSheet = useCallback(
    productId => setMoveSheet({isOpen: true, productId}),
    [],
  );
  const openProduct = useCallback(
    productId => navigation.navigate('Product', {productId}),
    [navigation],
  );

  const renderItem = useCallback(
    ({item: productId, drag, isActive}) => (
      <ListLineRow
        listId={listId}
        productId={productId}
        isFirst={productId === productIds[0]}
        isLast={productId === productIds[productIds.length - 1]}
        isDragged={isActive}
        onDrag={drag}
        onMove={openMoveSheet}
        onOpen={openProduct}
      />
    ),
    [listId, productIds, openMoveSheet, openProduct],
  );

  const handleDragEnd = ({from, to}) => {
    setIsDragging(false);
    if (from !== to) {
      moveLine(listId, productIds[from], to);
    }
  };

  return (
    <FieldRevealContext value={controller}>
      <DraggableFlatList
        {...listProps}
        data={productIds}
        keyExtractor={getKey}
        renderItem={renderItem}
        onDragBegin={() => setIsDragging(true)}
        onDragEnd={handleDragEnd}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={5}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
      />
      <MoveLineSheet
        isOpen={moveSheet.isOpen}
        index={productIds.indexOf(moveSheet.productId)}
        lineCount={productIds.length}
        onMove={index => moveLine(listId, moveSheet.productId, index)}
        onClose={() => setMoveSheet({...moveSheet, isOpen: false})}
      />
    </FieldRevealContext>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {padding: spacing.gutter},
});

export default ListLines;
