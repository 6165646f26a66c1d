import {Platform, StyleSheet, View} from 'react-native';
import Icon from '~components/Common/Icon';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import useColors from '~hooks/useColors';
import {spacing} from '~theme/metrics';

// "Catalogue" fits a fifth of a 320-point screen up to this scale.
const MAX_LABEL_FONT_SCALE = 1.1;

// React Native gives the roles tablist and tab no VoiceOver trait.
const TAB_BAR_ROLE_PROPS =
  Platform.OS === 'ios' ? {accessibilityRole: 'tabbar'} : {role: 'tablist'};

/** Takes React Navigation's tab bar props. Each tab has `title` and `icon` options. */
const TabBar = ({state, descriptors, navigation, insets}) => {
  const colors = useColors();

  const handlePress = route => {
    // The tab's stack listens for tabPress, and pops to its root when active.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      {...TAB_BAR_ROLE_PROPS}
      collapsable={false}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.tight),
        },
      ]}>
      {state.routes.map((route, index) => {
        const {title, icon} = descriptors[route.key].options;
        const isActive = index === state.index;
        const color = isActive ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => handlePress(route)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                isActive && {backgroundColor: colors.accent},
              ]}
            />
            <Icon glyph={icon} color={color} size={23} />
            <Text
              variant="badge"
              weight={isActive ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              numberOfLines={1}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, flexDirection: 'row'},
  tab: {alignItems: 'center', flexGrow: 1, gap: 2, paddingBottom: 2},
  indicator: {
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    height: 3,
    marginBottom: spacing.tight,
    width: 44,
  },
});

export default TabBar;
