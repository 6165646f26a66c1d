import CloudOff from 'lucide-react-native/icons/cloud-off';
import useIsOnline from '~hooks/useIsOnline';
import {formatAsOf} from '~utils/dates';
import Notice from './Notice';

/** Dates the cached data of `query` while offline or after a failed refetch. */
const OfflineNotice = ({query, detail, style}) => {
  const isOnline = useIsOnline();
  if (isOnline && !query.isRefetchError) {
    return null;
  }
  const parts = [
    isOnline ? "Couldn't refresh" : "You're offline",
    query.dataUpdatedAt > 0 && formatAsOf(query.dataUpdatedAt),
    detail,
  ];
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={parts.filter(Boolean).join(' · ')}
      actionLabel={isOnline && !query.isFetching ? 'Retry' : undefined}
      onAction={() => query.refetch()}
      style={style}
    />
  );
};

export default OfflineNotice;
