import useBranches from './useBranches';

/** Returns the user's chosen branch, else the nearest, else null. */
const useUserBranch = () => useBranches().userBranch;

export default useUserBranch;
