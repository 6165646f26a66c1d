import {useNavigation} from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import IconTile from '~components/Common/IconTile';
import Notice from '~components/Common/Notice';
import {SkeletonBlock} from '~components/Common/Skeleton';
import Text from '~components/Common/Text';
import {compareAmounts, formatMoney} from '~domain/money';
import useSession from '~hooks/useSession';

/** What needs attention: the link, figures that have not loaded, or arrears. */
const AccountStatus = ({query}) => {
  const navigation = useNavigation();
  const {isLinked} = useSession();

  if (!isLinked) {
    return (
      <Card>
        <IconTile icon={Link} tone="warning" />
        <Text role="heading" variant="cardTitle">
          Link your trade account
        </Text>
        <Text color="textSecondary">
          Enter your account number and link code to get your prices, order and
          see your balance.
        </Text>
        <Button
          label="Link account"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }
  if (query.data) {
    return (
      compareAmounts(query.data.overdue, 0) > 0 && (
        <Notice
          message={`${formatMoney(query.data.overdue)} overdue`}
          actionLabel="View invoices"
          onAction={() => navigation.navigate('Invoices')}
        />
      )
    );
  }
  if (query.isPaused) {
    return (
      <Text color="textSecondary">
        Your balance will show when your signal is back.
      </Text>
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <Notice
        message={query.error.message}
        actionLabel="Retry"
        onAction={() => query.refetch()}
      />
    );
  }
  return (
    <Card accessible role="progressbar" aria-label="Loading">
      <SkeletonBlock width="25%" />
      <SkeletonBlock width="55%" height={34} />
      <SkeletonBlock />
    </Card>
  );
};

export default AccountStatus;
