import Check from 'lucide-react-native/icons/check';
import ListTree from 'lucide-react-native/icons/list-tree';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CategoryTree from '~components/Catalogue/CategoryTree';
import Chip from '~components/Common/Chip';
import ChipBar from '~components/Common/ChipBar';
import IconButton from '~components/Common/IconButton';
import Sheet from '~components/Common/Sheet';
import Skeleton from '~components/Common/Skeleton';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import {getCategoryLevel} from '~domain/categories';
import useCategories from '~hooks/useCategories';
import useChipReveal from '~hooks/useChipReveal';
import useSession from '~hooks/useSession';
import {spacing} from '~theme/metrics';

/**
 * Chips for one level of the category tree and for Bought before, and a sheet
 * with the whole tree. `onChange` receives the filters that changed.
 */
const CatalogueFilters = ({categoryId, isBoughtBefore, onChange}) => {
  const query = useCategories();
  const {isLinked} = useSession();
  const {barRef, trackChip} = useChipReveal(categoryId);
  const [isTreeOpen, setIsTreeOpen] = useState(false);
  const {ancestors, options} = getCategoryLevel(query.data ?? [], categoryId);
  // Inside a category an unused chip would push the subcategories out of view.
  const hasBoughtBeforeChip =
    isLinked && (isBoughtBefore || ancestors.length === 0);

  const renderCategoryChip = ({id, name}) => (
    <View key={id} onLayout={event => trackChip(id, event.nativeEvent.layout)}>
      <Chip
        label={name}
        isSelected={id === categoryId}
        onPress={() => onChange({categoryId: id})}
      />
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        <IconButton
          label="Categories"
          icon={ListTree}
          variant="outline"
          onPress={() => setIsTreeOpen(true)}
        />
        {/* The key has every chip measured again on a new level. */}
        <ChipBar
          key={ancestors.at(-1)?.id}
          ref={barRef}
          style={styles.bar}
          contentContainerStyle={styles.chips}>
          <Chip
            label="All"
            isSelected={categoryId === null && !isBoughtBefore}
            onPress={() => onChange({categoryId: null, isBoughtBefore: false})}
          />
          {hasBoughtBeforeChip && (
            <Chip
              role="checkbox"
              label="Bought before"
              icon={isBoughtBefore ? Check : undefined}
              isSelected={isBoughtBefore}
              onPress={() => onChange({isBoughtBefore: !isBoughtBefore})}
            />
          )}
          {ancestors.map(renderCategoryChip)}
          {options.map(renderCategoryChip)}
        </ChipBar>
      </View>
      <Sheet
        isOpen={isTreeOpen}
        title="Categories"
        onClose={() => setIsTreeOpen(false)}>
        <QueryBoundary
          query={query}
          skeleton={<Skeleton cardCount={4} lineCount={1} />}>
          {categories => (
            <CategoryTree
              categories={categories}
              selectedId={categoryId}
              onSelect={selectedId => {
                setIsTreeOpen(false);
                onChange({categoryId: selectedId});
              }}
            />
          )}
        </QueryBoundary>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.small},
  bar: {flex: 1, marginRight: -spacing.gutter},
  chips: {gap: spacing.small, paddingRight: spacing.gutter},
});

export default CatalogueFilters;
