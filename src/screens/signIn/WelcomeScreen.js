import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '~components/Common/Button';
import Icon from '~components/Common/Icon';
import IconButton from '~components/Common/IconButton';
import Logo from '~components/Common/Logo';
import Notice from '~components/Common/Notice';
import Text from '~components/Common/Text';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import useSession from '~hooks/useSession';
import {spacing} from '~theme/metrics';

const BENEFITS = [
  {icon: Tag, label: 'Your account prices'},
  {icon: Package, label: 'Order for collection or delivery'},
  {icon: ReceiptText, label: 'Quotations, statements and exports'},
];

const WelcomeScreen = ({navigation}) => {
  const insets = useSafeAreaInsets();
  const {expiredEmail} = useSession();
  return (
    <ScreenLayout background="header">
      <IconButton
        label="Close"
        icon={X}
        variant="headerPlain"
        onPress={() => navigation.goBack()}
        style={[styles.close, {marginTop: insets.top + spacing.small}]}
      />
      <ScrollContent style={styles.content}>
        <Logo />
        <Text variant="tabTitle" color="onHeader" style={styles.tagline}>
          {'Your trade counter,\non site.'}
        </Text>
        {expiredEmail ? (
          <Notice
            tone="warning"
            message="You've been signed out. Sign in again to carry on with your order and lists."
          />
        ) : (
          BENEFITS.map(({icon, label}) => (
            <View key={label} style={styles.benefit}>
              <Icon glyph={icon} color="accent" />
              <Text color="onHeader" style={styles.benefitLabel}>
                {label}
              </Text>
            </View>
          ))
        )}
      </ScrollContent>
      <View style={styles.action}>
        <Button label="Sign in" onPress={() => navigation.navigate('Email')} />
        <Text variant="caption" color="onHeaderSecondary" align="center">
          We'll email you a code. No password needed.
        </Text>
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  close: {marginLeft: spacing.small},
  content: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: 28},
  tagline: {marginVertical: spacing.gap},
  benefit: {alignItems: 'center', flexDirection: 'row', gap: spacing.gap},
  benefitLabel: {flex: 1},
  action: {gap: spacing.gap, padding: spacing.gutter},
});

export default WelcomeScreen;
