import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '~components/Common/IconButton';
import Text from '~components/Common/Text';
import useColors from '~hooks/useColors';
import {radius, sizes, spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

/** Without `onBack` it is a tab's header, with the large title. */
const Header = ({title, subtitle, onBack, actions, style, children}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {
          backgroundColor: colors.header,
          paddingTop: insets.top + spacing.small,
        },
        style,
      ]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            label="Back"
            icon={ArrowLeft}
            variant="headerPlain"
            onPress={onBack}
            style={styles.back}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={onBack ? 'screenTitle' : 'tabTitle'}
            color="onHeader"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="onHeaderSecondary"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    gap: spacing.gap,
    paddingBottom: spacing.gap + 2,
    paddingHorizontal: spacing.gutter,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
  },
  back: {marginLeft: -spacing.gap, marginRight: -spacing.tight},
  titles: {flex: 1},
});

export default Header;
