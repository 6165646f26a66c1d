import Notice from '~components/Common/Notice';
import OfflineNotice from '~components/Common/OfflineNotice';
import useDialog from '~hooks/useDialog';
import useListActions from '~hooks/useListActions';
import {usePendingEditCount, useRefusalMessages} from '~hooks/useLists';
import {useListSyncStatus} from '~hooks/useListSync';
import formatCount from '~utils/formatCount';

/** The age of the lists, their unsent edits, and what the server refused. */
const ListNotices = ({noticeStyle}) => {
  const status = useListSyncStatus();
  const editCount = usePendingEditCount();
  const refusalMessages = useRefusalMessages();
  const {dismissRefusals} = useListActions();
  const {showMessage} = useDialog();
  const refusalTitle = `${formatCount(refusalMessages.length, 'change')} couldn't be saved`;

  const showRefusals = async () => {
    await showMessage({
      title: refusalTitle,
      message: refusalMessages.join('\n\n'),
    });
    dismissRefusals(refusalMessages);
  };

  return (
    <>
      <OfflineNotice
        query={status}
        detail={editCount > 0 && `${formatCount(editCount, 'change')} to send`}
        style={noticeStyle}
      />
      {refusalMessages.length > 0 && (
        <Notice
          message={refusalTitle}
          actionLabel="Details"
          onAction={showRefusals}
          style={noticeStyle}
        />
      )}
    </>
  );
};

export default ListNotices;
