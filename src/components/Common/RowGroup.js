import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import Card from './Card';
import Divider from './Divider';

/** A card whose children are rows separated by dividers. */
const RowGroup = ({children, style}) => (
  <Card style={[styles.group, style]}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: {gap: 0, paddingVertical: 0},
});

export default RowGroup;
