import {ScrollView, StyleSheet, View} from 'react-native';
import useAnnouncement from '~hooks/useAnnouncement';
import useColors from '~hooks/useColors';
import {getToneFill} from '~theme/colors';
import {radius, spacing} from '~theme/metrics';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** Fills a screen that has no content. `action` is a Button's props. */
const EmptyView = ({
  icon,
  tone = 'warning',
  title,
  message,
  action,
  children,
}) => {
  const fill = getToneFill(useColors(), tone);
  useAnnouncement(title);
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <View style={[styles.circle, {backgroundColor: fill}]}>
        <Icon glyph={icon} color={tone} size={40} />
      </View>
      <Text role="heading" variant="screenTitle" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.small,
    justifyContent: 'center',
    padding: spacing.section,
  },
  circle: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: 96,
    justifyContent: 'center',
    marginBottom: spacing.tight,
    width: 96,
  },
  action: {marginTop: spacing.small, paddingHorizontal: spacing.section},
});

export default EmptyView;
