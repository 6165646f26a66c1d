import MapPin from 'lucide-react-native/icons/map-pin';
import LinkRow from '~components/Common/LinkRow';
import useOpeningStatus from '~hooks/useOpeningStatus';
import useUserBranch from '~hooks/useUserBranch';

const FindBranchRow = ({onPress}) => {
  const branch = useUserBranch();
  const status = useOpeningStatus(branch);
  return (
    <LinkRow
      icon={MapPin}
      title="Find a branch"
      subtitle={
        branch
          ? `${branch.name} · ${status.summary}`
          : 'Opening hours and directions'
      }
      onPress={onPress}
    />
  );
};

export default FindBranchRow;
