import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, TextInput, View} from 'react-native';
import useColors from '~hooks/useColors';
import {inputStyles} from '~theme/inputStyles';
import {fonts, MAX_CHROME_FONT_SCALE} from '~theme/typography';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_SEARCH_LENGTH = 100;

/** `label` is also the placeholder. `accessory` shows while the field is empty. */
const SearchField = ({label, value, onChangeText, accessory, ...props}) => {
  const colors = useColors();
  return (
    <View
      style={[
        inputStyles.box,
        styles.box,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      <Icon glyph={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={[inputStyles.text, styles.text, {color: colors.text}]}
        {...props}
      />
      {value ? (
        <IconButton
          label="Clear search"
          icon={X}
          onPress={() => onChangeText('')}
        />
      ) : (
        accessory
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {paddingRight: 2},
  text: {fontFamily: fonts.regular, fontSize: 15},
});

export default SearchField;
