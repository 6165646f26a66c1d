import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ChooseBranchNotice from '~components/Branch/ChooseBranchNotice';
import RecentSearches from '~components/Catalogue/RecentSearches';
import IconButton from '~components/Common/IconButton';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ProductResults from '~containers/ProductResults';
import ProductSearchField from '~containers/ProductSearchField';
import UserBranchSheet from '~containers/UserBranchSheet';
import useAddToOrder from '~hooks/useAddToOrder';
import useBranches from '~hooks/useBranches';
import useRecentSearches from '~hooks/useRecentSearches';
import useSession from '~hooks/useSession';
import {spacing} from '~theme/metrics';
import CatalogueFilters from './CatalogueFilters';
import CategoryCaption from './CategoryCaption';

const NO_FILTERS = {categoryId: null, isBoughtBefore: false};

/** The route parameter `search` starts a search of the whole catalogue. */
const CatalogueScreen = ({navigation, route}) => {
  const {isLinked} = useSession();
  const {branches, userBranch} = useBranches();
  const {recentSearches, saveSearch, clearSearches} = useRecentSearches();
  const addToOrder = useAddToOrder();
  const searchFieldRef = useRef(null);
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSearching, setIsSearching] = useState(false);
  const [isBranchSheetOpen, setIsBranchSheetOpen] = useState(false);

  const {categoryId} = filters;
  const isBoughtBefore = filters.isBoughtBefore && isLinked;
  const hasFilter = categoryId !== null || isBoughtBefore;

  const requestedSearch = route.params?.search;
  useEffect(() => {
    if (requestedSearch !== undefined) {
      setFilters(NO_FILTERS);
      searchFieldRef.current.setSearch(requestedSearch);
      searchFieldRef.current.focus();
      navigation.setParams({search: undefined});
    }
  }, [requestedSearch, navigation]);

  const changeFilters = changes => {
    setFilters({...filters, ...changes});
    setIsSearching(false);
  };

  const renderListHeader = () => {
    if (categoryId !== null) {
      return (
        <CategoryCaption
          categoryId={categoryId}
          onClear={() => changeFilters({categoryId: null})}
        />
      );
    }
    return !userBranch && branches.length > 0 ? (
      <ChooseBranchNotice onPress={() => setIsBranchSheetOpen(true)} />
    ) : null;
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          isTabRoot
          title="Catalogue"
          subtitle={[
            isLinked ? 'Your prices, ex VAT' : 'List prices, ex VAT',
            userBranch?.name,
          ]
            .filter(Boolean)
            .join(' · ')}>
          <ProductSearchField
            ref={searchFieldRef}
            onSearch={setSearch}
            onSubmit={saveSearch}
            onFocus={() => setIsSearching(true)}
            accessory={
              <IconButton
                label="Scan a barcode"
                icon={ScanBarcode}
                onPress={() => navigation.navigate('ScanTab')}
              />
            }
          />
        </ScreenHeader>
      }>
      <View style={styles.filters}>
        <CatalogueFilters
          categoryId={categoryId}
          isBoughtBefore={isBoughtBefore}
          onChange={changeFilters}
        />
        {isSearching && !search && recentSearches.length > 0 && (
          <RecentSearches
            searches={recentSearches}
            onSelect={text => searchFieldRef.current.setSearch(text)}
            onClear={clearSearches}
          />
        )}
      </View>
      <ProductResults
        search={search}
        categoryId={categoryId}
        isBoughtBefore={isBoughtBefore}
        destinationName="order"
        header={renderListHeader()}
        contentContainerStyle={styles.results}
        onAdd={product => addToOrder([{product, qty: 1}])}
        onClearFilters={hasFilter ? () => setFilters(NO_FILTERS) : undefined}
        onScrollBeginDrag={() => setIsSearching(false)}
      />
      <UserBranchSheet
        isOpen={isBranchSheetOpen}
        onClose={() => setIsBranchSheetOpen(false)}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  filters: {
    gap: spacing.small,
    paddingBottom: spacing.tight,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
  },
  results: {
    flexGrow: 1,
    gap: spacing.gap - 2,
    padding: spacing.gutter,
    paddingTop: spacing.small,
  },
});

export default CatalogueScreen;
