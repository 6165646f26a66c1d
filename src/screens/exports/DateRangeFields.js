import {StyleSheet, View} from 'react-native';
import Chip from '~components/Common/Chip';
import LabelledField from '~components/Common/LabelledField';
import TextField from '~components/Common/TextField';
import {getPresetRange, PRESET_NAMES} from '~domain/dateRange';
import {spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

const FIELD_LABELS = {from: 'From', to: 'To'};

const DateRangeFields = ({range, errors, onChange}) => (
  <>
    <LabelledField label="Period">
      <View role="radiogroup" aria-label="Period" style={styles.presets}>
        {PRESET_NAMES.map(name => {
          const preset = getPresetRange(name);
          return (
            <View key={name} style={styles.preset}>
              <Chip
                label={name}
                isSelected={
                  preset.from === range.from && preset.to === range.to
                }
                onPress={() => onChange(preset)}
              />
            </View>
          );
        })}
      </View>
    </LabelledField>
    <View style={styles.dates}>
      {Object.entries(FIELD_LABELS).map(([name, label]) => (
        <TextField
          key={name}
          label={label}
          placeholder="DD/MM/YYYY"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          value={range[name]}
          error={errors[name]}
          onChangeText={text => onChange({[name]: text})}
          style={styles.date}
        />
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  presets: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  // Two equal columns, or one when large text needs the width.
  preset: {flexGrow: 1, maxWidth: '100%', minWidth: '48%'},
  dates: {flexDirection: 'row', gap: spacing.small},
  date: {flex: 1},
});

export default DateRangeFields;
