import Store from 'lucide-react-native/icons/store';
import Notice from '~components/Common/Notice';

const ChooseBranchNotice = ({onPress}) => (
  <Notice
    tone="info"
    icon={Store}
    message="See stock at your branch"
    actionLabel="Choose branch"
    onAction={onPress}
  />
);

export default ChooseBranchNotice;
