import {useNavigation} from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Link from 'lucide-react-native/icons/link';
import EmptyView from '~components/Common/EmptyView';
import useIsInsideTabs from '~hooks/useIsInsideTabs';
import useSession from '~hooks/useSession';

/**
 * Renders `children` for a signed-in user, who must also be linked if
 * `requiresAccount`. `purpose` completes "Sign in to …".
 */
const AccessGate = ({purpose, requiresAccount = true, children}) => {
  const navigation = useNavigation();
  const {user, isLinked} = useSession();
  const shouldReturn = !useIsInsideTabs();
  const openSignIn = () => navigation.navigate('SignIn', {shouldReturn});

  if (!user) {
    return (
      <EmptyView
        icon={CircleUserRound}
        title={`Sign in to ${purpose}`}
        message="We'll email you a code. No password needed."
        action={{label: 'Sign in', onPress: openSignIn}}
      />
    );
  }
  if (requiresAccount && !isLinked) {
    return (
      <EmptyView
        icon={Link}
        title="Link your trade account"
        message={`Enter your account number and link code to ${purpose}.`}
        action={{label: 'Link account', onPress: openSignIn}}
      />
    );
  }
  return children;
};

export default AccessGate;
