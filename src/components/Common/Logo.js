import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {lightColors} from '~theme/colors';
import {spacing} from '~theme/metrics';
import Text from './Text';

/** The app icon and name, for the navy background. */
const Logo = () => (
  <View style={styles.logo}>
    <View aria-hidden>
      <Svg width={56} height={56} viewBox="0 0 56 56">
        <Rect width={56} height={56} rx={14} fill={lightColors.accent} />
        <Path d="M8 20h13l6 4v8l-6 4H8z" fill={lightColors.header} />
        <Rect
          x={29}
          y={24.5}
          width={19}
          height={7}
          rx={1.5}
          fill={lightColors.onHeader}
        />
      </Svg>
    </View>
    <Text role="heading" variant="result" color="onHeader">
      Ferrule
    </Text>
  </View>
);

const styles = StyleSheet.create({
  logo: {alignItems: 'center', flexDirection: 'row', gap: spacing.gap},
});

export default Logo;
