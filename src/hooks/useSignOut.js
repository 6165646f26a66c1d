import {useMutation} from '@tanstack/react-query';
import {deleteSession, deleteUser} from '~services/authService';
import formatCount from '~utils/formatCount';
import useDialog from './useDialog';
import {usePendingEditCount} from './useLists';
import useSession from './useSession';

const SIGN_OUT_DIALOG = {
  title: 'Sign out?',
  message:
    'Your prices, orders and account figures will be removed from this phone.',
  confirmLabel: 'Sign out',
};

const createUnsentEditsDialog = (editCount, email) => ({
  title: `${formatCount(editCount, 'list change')} not sent yet`,
  message: `Unsent changes stay on this phone only, and are sent when you next sign in here as ${email}.`,
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  isDestructive: true,
});

/** Returns the confirmed actions that end or delete the user's sign-in. */
const useSignOut = () => {
  const {user, manager} = useSession();
  const {showConfirmation, showMessage} = useDialog();
  const pendingEditCount = usePendingEditCount();

  const deletion = useMutation({
    mutationFn: async () => {
      await deleteUser(manager.api);
      await manager.eraseUser(user.id);
    },
    onError: ({message}) =>
      showMessage({title: "Couldn't delete your sign-in", message}),
  });

  const confirmSignOut = async () => {
    const isConfirmed = await showConfirmation(
      pendingEditCount > 0
        ? createUnsentEditsDialog(pendingEditCount, user.email)
        : SIGN_OUT_DIALOG,
    );
    if (isConfirmed) {
      const sessionEnd = manager.endSession();
      // endSession is queued, so this request still carries the token.
      // Signing out works offline: the token is then deleted but not revoked.
      deleteSession(manager.api).catch(() => {});
      await sessionEnd;
    }
  };

  const confirmDeletion = async () => {
    const isConfirmed = await showConfirmation({
      title: 'Delete your sign-in?',
      message: `This removes ${user.email} and your lists for good. Your firm's trade account and its orders are kept.`,
      confirmLabel: 'Delete my sign-in',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  };

  return {confirmSignOut, confirmDeletion, isDeleting: deletion.isPending};
};

export default useSignOut;
