import LogOut from 'lucide-react-native/icons/log-out';
import Package from 'lucide-react-native/icons/package';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import CreditSummary from '~components/Account/CreditSummary';
import Badge from '~components/Common/Badge';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import AccessGate from '~containers/layouts/AccessGate';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import useAccount from '~hooks/useAccount';
import useSession from '~hooks/useSession';
import useSignOut from '~hooks/useSignOut';
import AccountStatus from './AccountStatus';
import {BillingLinks, QuotesLink} from './BillingLinks';

const AccountScreen = ({navigation}) => {
  const {user, isLinked} = useSession();
  const query = useAccount();
  const {confirmSignOut, confirmDeletion, isDeleting} = useSignOut();
  const account = isLinked ? query.data : undefined;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          isTabRoot
          title="Account"
          subtitle={
            account
              ? `${account.name} · ${account.accountNumber}`
              : (user?.email ?? 'Orders, quotations and statements')
          }>
          {account && <CreditSummary account={account} />}
        </ScreenHeader>
      }>
      <AccessGate purpose="see your account" requiresAccount={false}>
        <ScrollContent query={isLinked ? query : undefined}>
          <AccountStatus query={query} />
          {isLinked && (
            <RowGroup>
              <LinkRow
                icon={Package}
                title="Orders"
                accessory={
                  account?.readyOrderCount > 0 && (
                    <Badge
                      tone="success"
                      label={`${account.readyOrderCount} ready`}
                    />
                  )
                }
                onPress={() => navigation.navigate('Orders')}
              />
              <QuotesLink />
            </RowGroup>
          )}
          {isLinked && <BillingLinks />}
          <RowGroup>
            <LinkRow
              icon={LogOut}
              title="Sign out"
              subtitle={user?.email}
              onPress={confirmSignOut}
            />
            <LinkRow
              icon={UserRoundX}
              tone="error"
              title={isDeleting ? 'Deleting…' : 'Delete my sign-in'}
              disabled={isDeleting}
              onPress={confirmDeletion}
            />
          </RowGroup>
        </ScrollContent>
      </AccessGate>
    </ScreenLayout>
  );
};

export default AccountScreen;
