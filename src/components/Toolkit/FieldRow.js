import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '~theme/metrics';

/** Lays its children in equal columns, which stack when text is large. */
const FieldRow = ({minColumnWidth = 130, style, children}) => {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map(child => (
        <View
          key={child.key}
          style={[styles.column, {flexBasis: minColumnWidth * fontScale}]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  column: {flexGrow: 1, flexShrink: 1},
});

export default FieldRow;
