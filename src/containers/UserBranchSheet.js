import useBranches from '~hooks/useBranches';
import BranchSheet from './BranchSheet';

/** Picks the branch whose stock the app shows. */
const UserBranchSheet = ({isOpen, onClose}) => {
  const {userBranch, chooseBranch} = useBranches();
  return (
    <BranchSheet
      isOpen={isOpen}
      title="Your branch"
      storeId={userBranch?.id}
      onChange={chooseBranch}
      onClose={onClose}
    />
  );
};

export default UserBranchSheet;
