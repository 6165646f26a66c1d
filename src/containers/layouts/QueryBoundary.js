import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import EmptyView from '~components/Common/EmptyView';
import Skeleton from '~components/Common/Skeleton';

/**
 * Renders `children(data)` once `query` has data, fresh or cached. Until then it
 * shows the skeleton, the error with Retry, or the offline state.
 */
const QueryBoundary = ({query, skeleton = <Skeleton />, children}) => {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <EmptyView
        icon={CloudOff}
        title="You're offline"
        message="This isn't saved on this phone yet. It will load when your signal is back."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyView
        icon={TriangleAlert}
        tone="error"
        title="Couldn't load this"
        message={query.error.message}
        action={{label: 'Retry', onPress: () => query.refetch()}}
      />
    );
  }
  return skeleton;
};

export default QueryBoundary;
