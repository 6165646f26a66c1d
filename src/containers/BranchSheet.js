import {useState} from 'react';
import {View} from 'react-native';
import BranchOption from '~components/Branch/BranchOption';
import SearchField from '~components/Common/SearchField';
import Sheet from '~components/Common/Sheet';
import Skeleton from '~components/Common/Skeleton';
import Text from '~components/Common/Text';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import {filterBranches, listBranchesFrom} from '~domain/branches';
import useBranches from '~hooks/useBranches';
import useCurrentMinute from '~hooks/useCurrentMinute';

// A sheet's content is not virtualised, so the others are found by searching.
const MAX_OPTION_COUNT = 25;

const BranchOptions = ({branches, storeId, search, getBadge, onSelect}) => {
  const now = useCurrentMinute();
  const selectedBranch = branches.find(({id}) => id === storeId);
  const matches = filterBranches(
    listBranchesFrom(branches, selectedBranch),
    search,
  );

  if (matches.length === 0) {
    return (
      <Text color="textSecondary" align="center">
        No branches match. Try a nearby town.
      </Text>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Branches">
        {matches.slice(0, MAX_OPTION_COUNT).map(branch => (
          <BranchOption
            key={branch.id}
            branch={branch}
            now={now}
            badge={getBadge?.(branch.id)}
            isSelected={branch.id === storeId}
            onPress={() => onSelect(branch.id)}
          />
        ))}
      </View>
      {matches.length > MAX_OPTION_COUNT && (
        <Text variant="caption" color="textSecondary" align="center">
          {`Search by town to find the other ${matches.length - MAX_OPTION_COUNT}.`}
        </Text>
      )}
    </>
  );
};

/** Picks a branch. `getBadge(storeId)` gives the Badge props of each option. */
const BranchSheet = ({isOpen, title, storeId, getBadge, onChange, onClose}) => {
  const {query, branches} = useBranches();
  const [search, setSearch] = useState('');

  const closeSheet = () => {
    onClose();
    setSearch('');
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={closeSheet}
      header={
        <SearchField
          label="Search by town"
          value={search}
          onChangeText={setSearch}
        />
      }>
      <QueryBoundary
        query={query}
        skeleton={<Skeleton cardCount={3} lineCount={2} />}>
        {() => (
          <BranchOptions
            branches={branches}
            storeId={storeId}
            search={search}
            getBadge={getBadge}
            onSelect={selectedStoreId => {
              closeSheet();
              onChange(selectedStoreId);
            }}
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
};

export default BranchSheet;
