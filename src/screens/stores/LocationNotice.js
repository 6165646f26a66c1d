import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Notice from '~components/Common/Notice';

const MESSAGES_BY_REASON = {
  denied: 'Allow location to see the nearest first',
  unavailable: 'Turn on location to see the nearest first',
  timeout: "Couldn't find your location",
};

/** Explains why the branches are listed alphabetically. */
const LocationNotice = ({
  failureReason,
  isLocating,
  onRetry,
  onOpenSettings,
}) => {
  if (isLocating) {
    return (
      <Notice tone="info" icon={LocateFixed} message="Finding your location…" />
    );
  }
  const isDenied = failureReason === 'denied';
  return (
    <Notice
      tone="info"
      icon={LocateOff}
      message={MESSAGES_BY_REASON[failureReason]}
      actionLabel={isDenied ? 'Open settings' : 'Retry'}
      onAction={isDenied ? onOpenSettings : onRetry}
    />
  );
};

export default LocationNotice;
