import {StyleSheet, View} from 'react-native';
import useColors from '~hooks/useColors';

const Divider = () => {
  const colors = useColors();
  return <View style={[styles.divider, {backgroundColor: colors.border}]} />;
};

const styles = StyleSheet.create({
  divider: {height: 1},
});

export default Divider;
