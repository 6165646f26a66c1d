import {StyleSheet, View} from 'react-native';
import Card from '~components/Common/Card';
import IconTile from '~components/Common/IconTile';
import Text from '~components/Common/Text';
import {spacing} from '~theme/metrics';

// The longest title fits a half-width tile up to this scale.
const MAX_TITLE_FONT_SCALE = 1.7;

const ToolTile = ({icon, title, description, onPress}) => (
  <Card onPress={onPress} style={styles.tile}>
    <IconTile icon={icon} tone="warning" />
    <View>
      <Text variant="cardTitle" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: spacing.gap},
});

export default ToolTile;
