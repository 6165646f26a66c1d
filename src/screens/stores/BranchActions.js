import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import {Linking, Platform, StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import {
  buildDirectionsUrl,
  buildPhoneUrl,
  formatAddress,
} from '~domain/branches';
import useDialog from '~hooks/useDialog';
import {spacing} from '~theme/metrics';

/** Call and Directions. `isMain` makes Directions the screen's main action. */
const BranchActions = ({branch, isMain = false}) => {
  const {showMessage} = useDialog();

  const callBranch = () =>
    Linking.openURL(buildPhoneUrl(branch)).catch(() =>
      showMessage({
        title: "Couldn't start the call",
        message: `Ring ${branch.name} on ${branch.phone}.`,
      }),
    );

  const openDirections = () =>
    Linking.openURL(buildDirectionsUrl(branch, Platform.OS)).catch(() =>
      showMessage({
        title: "Couldn't open a maps app",
        message: `The address is ${formatAddress(branch)}.`,
      }),
    );

  return (
    <View style={styles.actions}>
      <Button
        label="Call"
        icon={Phone}
        variant="outline"
        isCompact={!isMain}
        onPress={callBranch}
        style={styles.button}
      />
      <Button
        label="Directions"
        icon={Navigation}
        variant={isMain ? 'accent' : 'primary'}
        isCompact={!isMain}
        onPress={openDirections}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  button: {flexGrow: 1, minWidth: '40%'},
});

export default BranchActions;
