import Text from '~components/Common/Text';
import {getCategoryPath} from '~domain/categories';
import useCategories from '~hooks/useCategories';

/** Names the selected category, whose chip may be scrolled out of view. */
const CategoryCaption = ({categoryId}) => {
  const {data: categories = []} = useCategories();
  return (
    <Text role="heading" variant="rowTitle" color="textSecondary">
      {getCategoryPath(categories, categoryId)
        .map(({name}) => name)
        .join(' › ')}
    </Text>
  );
};

export default CategoryCaption;
