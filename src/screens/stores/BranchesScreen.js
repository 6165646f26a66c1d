import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {memo, useCallback, useEffect, useMemo, useState} from 'react';
import BranchSummary from '~components/Branch/BranchSummary';
import Card from '~components/Common/Card';
import EmptyView from '~components/Common/EmptyView';
import SearchField from '~components/Common/SearchField';
import Touchable from '~components/Common/Touchable';
import QueryList from '~containers/layouts/QueryList';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {filterBranches} from '~domain/branches';
import useBranches from '~hooks/useBranches';
import useCurrentMinute from '~hooks/useCurrentMinute';
import {useLocation, useLocationRequest} from '~hooks/useLocation';
import BranchActions from './BranchActions';
import LocationNotice from './LocationNotice';

const BranchCard = memo(({branch, hasActions, onOpen, ...summaryProps}) => {
  const summary = <BranchSummary branch={branch} {...summaryProps} />;
  const openBranch = () => onOpen(branch.id);
  return hasActions ? (
    <Card>
      <Touchable onPress={openBranch}>{summary}</Touchable>
      <BranchActions branch={branch} />
    </Card>
  ) : (
    <Card onPress={openBranch}>{summary}</Card>
  );
});

const BranchesScreen = ({navigation}) => {
  const {query, branches, userBranch} = useBranches();
  const {position, failureReason} = useLocation();
  const {requestLocation, openSettings, isRequestSettled} =
    useLocationRequest();
  const now = useCurrentMinute();
  const [search, setSearch] = useState('');
  const matches = useMemo(
    () => filterBranches(branches, search),
    [branches, search],
  );

  useEffect(() => requestLocation(), [requestLocation]);

  const openBranch = useCallback(
    storeId => navigation.navigate('Branch', {storeId}),
    [navigation],
  );
  const isFirstBestMatch = Boolean(position || search);

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Branches">
          <SearchField
            label="Search by town"
            value={search}
            onChangeText={setSearch}
          />
        </ScreenHeader>
      }>
      <QueryList
        query={query}
        items={matches}
        renderItem={({item, index}) => (
          <BranchCard
            branch={item}
            now={now}
            isUserBranch={item === userBranch}
            hasActions={index === 0 && isFirstBestMatch}
            onOpen={openBranch}
          />
        )}
        header={
          position || search ? null : (
            <LocationNotice
              failureReason={failureReason}
              isLocating={!isRequestSettled}
              onOpenSettings={openSettings}
              onRetry={() => requestLocation()}
            />
          )
        }
        empty={
          <EmptyView
            icon={MapPinOff}
            title={search ? 'No branches match' : 'No branches yet'}
            message={
              search
                ? 'Try a nearby town, or the start of a postcode.'
                : 'Pull down to check again.'
            }
          />
        }
      />
    </ScreenLayout>
  );
};

export default BranchesScreen;
