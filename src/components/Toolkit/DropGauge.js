import {StyleSheet, View} from 'react-native';
import useColors from '~hooks/useColors';
import {radius} from '~theme/metrics';

// The limit mark sits at this share of the track, leaving room to overshoot.
const LIMIT_POSITION_PERCENT = 75;

/** Draws `ratio`, the drop divided by its limit. `color` is a palette key. */
const DropGauge = ({ratio, color}) => {
  const colors = useColors();
  const width = `${Math.min(100, ratio * LIMIT_POSITION_PERCENT)}%`;
  return (
    <View
      aria-hidden
      style={[styles.track, {backgroundColor: colors.surfaceMuted}]}>
      <View style={[styles.bar, {backgroundColor: colors[color], width}]} />
      <View style={[styles.limit, {backgroundColor: colors.text}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {borderRadius: radius.pill, height: 8, marginBottom: 2},
  bar: {borderRadius: radius.pill, height: '100%'},
  limit: {
    bottom: -4,
    left: `${LIMIT_POSITION_PERCENT}%`,
    position: 'absolute',
    top: -4,
    width: 2,
  },
});

export default DropGauge;
