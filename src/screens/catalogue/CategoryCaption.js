import {StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import Text from '~components/Common/Text';
import {getCategoryPath} from '~domain/categories';
import useCategories from '~hooks/useCategories';
import {spacing} from '~theme/metrics';

/** The selected category's path, and a Clear button that needs no scrolling. */
const CategoryCaption = ({categoryId, onClear}) => {
  const {data: categories = []} = useCategories();
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="rowTitle"
        color="textSecondary"
        style={styles.path}>
        {getCategoryPath(categories, categoryId)
          .map(({name}) => name)
          .join(' › ')}
      </Text>
      <Button
        label="Clear"
        aria-label="Clear category"
        variant="plain"
        isCompact
        onPress={onClear}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.gap,
    marginVertical: -spacing.small,
  },
  path: {flex: 1, paddingVertical: spacing.small},
});

export default CategoryCaption;
