import {StyleSheet} from 'react-native';
import {spacing} from '~theme/metrics';
import Text from './Text';

const Heading = ({children}) => (
  <Text role="heading" variant="cardTitle" style={styles.heading}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  heading: {marginTop: spacing.tight},
});

export default Heading;
