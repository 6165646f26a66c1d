import {View} from 'react-native';
import Notice from '~components/Common/Notice';
import useFieldReveal from '~hooks/useFieldReveal';

/** A Notice that scrolls into view when it appears. */
const RevealedNotice = props => {
  const {fieldRef} = useFieldReveal(props.message);
  return (
    <View ref={fieldRef} collapsable={false}>
      <Notice {...props} />
    </View>
  );
};

export default RevealedNotice;
