import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageSearch from 'lucide-react-native/icons/package-search';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import IconButton from '~components/Common/IconButton';
import IconTile from '~components/Common/IconTile';
import Text from '~components/Common/Text';
import useAnnouncement from '~hooks/useAnnouncement';
import {spacing} from '~theme/metrics';

const FAILURES = {
  notFound: {
    icon: PackageSearch,
    title: 'Product not found',
    describeCode: code => `Nothing in the catalogue has the code ${code}.`,
  },
  needsConnection: {
    icon: CloudOff,
    title: 'This barcode needs a connection',
    describeCode: code => `${code} isn't saved on this phone.`,
  },
  failed: {
    icon: TriangleAlert,
    title: "Couldn't look this up",
    describeCode: code => `Something went wrong at our end with ${code}.`,
  },
};

export const isFailedLookup = lookup => lookup?.status in FAILURES;

const LookupFailure = ({lookup, onSearch, onRetry, onDismiss}) => {
  const {icon, title, describeCode} = FAILURES[lookup.status];
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone="warning" />
        <View style={styles.text}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeCode(lookup.code)}
          </Text>
        </View>
        <IconButton
          label="Dismiss"
          icon={X}
          variant="subtle"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      </View>
      {lookup.status === 'notFound' ? (
        <Button label="Search the catalogue" icon={Search} onPress={onSearch} />
      ) : (
        <Button label="Retry" icon={RotateCw} onPress={onRetry} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  row: {flexDirection: 'row', gap: spacing.gap},
  text: {flex: 1},
  dismiss: {marginHorizontal: -spacing.small, marginTop: -spacing.small},
});

export default LookupFailure;
