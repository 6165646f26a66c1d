import Check from 'lucide-react-native/icons/check';
import ListTree from 'lucide-react-native/icons/list-tree';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import CategoryTree from '~components/Catalogue/CategoryTree';
import Chip from '~components/Common/Chip';
import ChipBar from '~components/Common/ChipBar';
import IconButton from '~components/Common/IconButton';
import Sheet from '~components/Common/Sheet';
import Skeleton from '~components/Common/Skeleton';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import {getCategoryLevel} from '~domain/categories';
import useCategories from '~hooks/useCategories';
import useSession from '~hooks/useSession';

/**
 * Chips for one level of the category tree and for Bought before, and a sheet
 * with the whole tree. `onChange` receives the filters that changed.
 */
const CatalogueFilters = ({categoryId, isBoughtBefore, onChange}) => {
  const query = useCategories();
  const {isLinked} = useSession();
  const [isTreeOpen, setIsTreeOpen] = useState(false);
  const {ancestors, options} = getCategoryLevel(query.data ?? [], categoryId);
  // Inside a category an unused chip would push the subcategories out of view.
  const hasBoughtBeforeChip =
    isLinked && (isBoughtBefore || ancestors.length === 0);

  const renderCategoryChip = ({id, name}) => (
    <Chip
      key={id}
      label={name}
      isSelected={id === categoryId}
      onPress={() => onChange({categoryId: id})}
    />
  );

  const openTree = () => {
    Keyboard.dismiss();
    setIsTreeOpen(true);
  };

  return (
    <>
      {/* The key scrolls the bar back to its start on a new level. */}
      <ChipBar key={ancestors.at(-1)?.id}>
        <IconButton
          label="Categories"
          icon={ListTree}
          variant="outline"
          onPress={openTree}
        />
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

export default CatalogueFilters;
