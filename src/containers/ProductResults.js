import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import EmptyView from '~components/Common/EmptyView';
import Skeleton from '~components/Common/Skeleton';
import Text from '~components/Common/Text';
import ProductRow from '~components/Product/ProductRow';
import QueryList from '~containers/layouts/QueryList';
import useAnnouncement from '~hooks/useAnnouncement';
import useDebouncedValue from '~hooks/useDebouncedValue';
import useProductSearch from '~hooks/useProductSearch';
import useRecentSearches from '~hooks/useRecentSearches';
import useStableCallback from '~hooks/useStableCallback';

// A faster response replaces the previous results with no skeleton in between.
const SLOW_RESPONSE_MS = 500;

const ResultsCaption = ({correctedSearch, isFromDevice}) => {
  const caption = isFromDevice
    ? 'Showing products saved on this phone'
    : correctedSearch && `Showing results for “${correctedSearch}”`;
  useAnnouncement(caption);
  return caption ? (
    <Text variant="rowTitle" color="textSecondary">
      {caption}
    </Text>
  ) : null;
};

/**
 * The products that match `search` and the filters, in every loading state.
 * `onAdd(product)` is each row's button, named after `destinationName`.
 * `onClearFilters` is offered when nothing matches.
 */
const ProductResults = ({
  search,
  categoryId,
  isBoughtBefore,
  destinationName,
  header,
  onAdd,
  onClearFilters,
  ...listProps
}) => {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const {saveSearch} = useRecentSearches();
  const {query, products, correctedSearch, isFromDevice} = useProductSearch({
    search,
    categoryId,
    isBoughtBefore,
  });
  const {isPlaceholderData} = query;
  const isSlow =
    useDebouncedValue(isPlaceholderData, SLOW_RESPONSE_MS) && isPlaceholderData;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [search, categoryId, isBoughtBefore]);

  const openProduct = useStableCallback(product => {
    saveSearch(correctedSearch ?? search);
    Keyboard.dismiss();
    navigation.navigate('Product', {productId: product.id});
  });
  const addProduct = useStableCallback(product => {
    saveSearch(correctedSearch ?? search);
    onAdd(product);
  });
  const renderItem = useCallback(
    ({item}) => (
      <ProductRow
        product={item}
        destinationName={destinationName}
        onOpen={openProduct}
        onAdd={addProduct}
      />
    ),
    [destinationName, openProduct, addProduct],
  );

  if (isSlow) {
    return <Skeleton hasImage />;
  }
  if (search && query.isPaused && !query.data) {
    return (
      <EmptyView
        icon={CloudOff}
        title="You're offline"
        message="Nothing saved on this phone matches. The full catalogue will be searched when your signal is back."
      />
    );
  }

  const hasCaption = isFromDevice || Boolean(correctedSearch);
  return (
    <QueryList
      ref={listRef}
      query={query}
      items={products}
      renderItem={renderItem}
      skeleton={<Skeleton hasImage />}
      header={
        hasCaption ? (
          <ResultsCaption
            correctedSearch={correctedSearch}
            isFromDevice={isFromDevice}
          />
        ) : (
          header
        )
      }
      empty={
        <EmptyView
          icon={SearchX}
          title="No products match"
          message={
            !onClearFilters && 'Try fewer words, a size or a product code.'
          }
          action={
            onClearFilters && {
              label: 'Look in all products',
              onPress: onClearFilters,
            }
          }
        />
      }
      {...listProps}
    />
  );
};

export default ProductResults;
