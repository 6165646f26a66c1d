import {StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {useListSummary} from '~hooks/useLists';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';
import formatCount from '~utils/formatCount';

/** A footer: the list's estimate beside `action`, which is a Button's props. */
const ListTotalBar = ({listId, action}) => {
  const {lineCount, total} = useListSummary(listId);
  return (
    <SplitRow>
      <View style={styles.total}>
        <Text
          variant="screenTitle"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {total}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {formatCount(lineCount, 'line')} · estimate, ex VAT
        </Text>
      </View>
      <Button {...action} style={styles.action} />
    </SplitRow>
  );
};

const styles = StyleSheet.create({
  total: {flexBasis: 120, flexGrow: 8},
  action: {flexGrow: 1, minWidth: 120},
});

export default ListTotalBar;
