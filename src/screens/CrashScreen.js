import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import EmptyView from '~components/Common/EmptyView';
import Header from '~components/Navigation/Header';
import useColors from '~hooks/useColors';

const CrashScreen = ({onRestart}) => {
  const colors = useColors();
  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <Header title="Ferrule" />
      <EmptyView
        icon={TriangleAlert}
        tone="error"
        title="Something went wrong"
        message="Your current order and your lists are safe."
        action={{label: 'Back to the start', onPress: onRestart}}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default CrashScreen;
