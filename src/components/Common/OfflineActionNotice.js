import CloudOff from 'lucide-react-native/icons/cloud-off';
import Notice from './Notice';

/** Shown above a main action that is disabled until there is a connection. */
const OfflineActionNotice = () => (
  <Notice tone="warning" icon={CloudOff} message="You're offline" />
);

export default OfflineActionNotice;
