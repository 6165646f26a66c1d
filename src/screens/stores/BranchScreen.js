import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import BranchHours from '~components/Branch/BranchHours';
import BranchSummary from '~components/Branch/BranchSummary';
import Card from '~components/Common/Card';
import Divider from '~components/Common/Divider';
import EmptyView from '~components/Common/EmptyView';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import Skeleton from '~components/Common/Skeleton';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import useBranches from '~hooks/useBranches';
import useCurrentMinute from '~hooks/useCurrentMinute';
import BranchActions from './BranchActions';

const CHOOSE_ROW = {
  icon: Star,
  title: 'Make this my branch',
  subtitle: 'See its stock, wherever you are',
};
const RESET_ROW = {
  icon: StarOff,
  title: 'Use my nearest branch instead',
  subtitle: 'Stock will follow your location',
};

const BranchScreen = ({navigation, route}) => {
  const {storeId} = route.params;
  const {query, branches, userBranch, chosenStoreId, chooseBranch} =
    useBranches();
  const now = useCurrentMinute();
  const branch = branches.find(({id}) => id === storeId);
  const isChosen = storeId === chosenStoreId;

  const renderBranch = () => (
    <ScrollContent query={query}>
      <Card>
        <BranchSummary
          branch={branch}
          now={now}
          isUserBranch={branch === userBranch}
        />
        <Divider />
        <SplitRow accessible>
          <Text color="textSecondary">Phone</Text>
          <Text weight="medium">{branch.phone}</Text>
        </SplitRow>
      </Card>
      <RowGroup>
        <LinkRow
          {...(isChosen ? RESET_ROW : CHOOSE_ROW)}
          chevron={null}
          onPress={() => chooseBranch(isChosen ? null : storeId)}
        />
      </RowGroup>
      <BranchHours branch={branch} now={now} />
    </ScrollContent>
  );

  const renderNotFound = () => (
    <EmptyView
      icon={MapPinOff}
      title="This branch is no longer listed"
      action={{
        label: 'Find another branch',
        onPress: () => navigation.popTo('Branches'),
      }}
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={branch?.name ?? 'Branch'} />}
      footer={branch && <BranchActions branch={branch} isMain />}>
      <QueryBoundary query={query} skeleton={<Skeleton cardCount={3} />}>
        {branch ? renderBranch : renderNotFound}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default BranchScreen;
