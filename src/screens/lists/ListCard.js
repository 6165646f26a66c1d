import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Badge from '~components/Common/Badge';
import Card from '~components/Common/Card';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import ProductThumbnails from '~components/List/ProductThumbnails';
import {useList, useListSummary, usePendingEditCount} from '~hooks/useLists';
import {formatDateTime} from '~utils/dates';
import formatCount from '~utils/formatCount';

const ListCard = ({listId, onPress}) => {
  const list = useList(listId);
  const {lineCount, productLines, total} = useListSummary(listId);
  const hasPendingEdits = usePendingEditCount(listId) > 0;
  if (!list) {
    return null;
  }
  return (
    <Card onPress={() => onPress(listId)}>
      <SplitRow>
        <Text variant="cardTitle" style={styles.name}>
          {list.name}
        </Text>
        {lineCount > 0 && <Text variant="cardTitle">{total}</Text>}
      </SplitRow>
      {productLines.length > 0 && (
        <ProductThumbnails lines={productLines} lineCount={lineCount} />
      )}
      <SplitRow>
        <Text variant="caption" color="textSecondary">
          {lineCount > 0 ? formatCount(lineCount, 'line') : 'Empty'} ·{' '}
          {formatDateTime(list.updatedAt)}
        </Text>
        {hasPendingEdits && (
          <Badge label="To send" tone="warning" icon={CloudUpload} />
        )}
      </SplitRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  // The basis makes a long name wrap beside the total before it pushes it down.
  name: {flexBasis: '55%', flexGrow: 1},
});

export default memo(ListCard);
