import BranchesScreen from '~screens/stores/BranchesScreen';
import BranchScreen from '~screens/stores/BranchScreen';

export const branchScreens = {Branches: BranchesScreen, Branch: BranchScreen};
