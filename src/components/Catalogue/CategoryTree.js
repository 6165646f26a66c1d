import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ChoiceRow from '~components/Common/ChoiceRow';
import Icon from '~components/Common/Icon';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {getCategoryPath, listChildCategories} from '~domain/categories';
import useColors from '~hooks/useColors';
import {sizes, spacing} from '~theme/metrics';

const CategoryNode = ({category, ...treeProps}) => {
  const {categories, selectedId, onSelect} = treeProps;
  const colors = useColors();
  const children = listChildCategories(categories, category.id);
  const [isExpanded, setIsExpanded] = useState(() =>
    getCategoryPath(categories, selectedId).includes(category),
  );

  const renderChoice = label => (
    <ChoiceRow
      label={label}
      isSelected={category.id === selectedId}
      onPress={() => onSelect(category.id)}
    />
  );

  if (children.length === 0) {
    return renderChoice(category.name);
  }
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.parent}>
        <Text weight={isExpanded ? 'semibold' : 'medium'} style={styles.name}>
          {category.name}
        </Text>
        <Icon
          glyph={isExpanded ? ChevronUp : ChevronDown}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && (
        <View style={[styles.children, {borderLeftColor: colors.border}]}>
          {renderChoice(`All in ${category.name}`)}
          {children.map(child => (
            <CategoryNode key={child.id} category={child} {...treeProps} />
          ))}
        </View>
      )}
    </>
  );
};

/** Every category, expanded down to `selectedId`. null selects all products. */
const CategoryTree = props => (
  <View>
    <ChoiceRow
      label="All products"
      isSelected={props.selectedId === null}
      onPress={() => props.onSelect(null)}
    />
    {listChildCategories(props.categories, null).map(category => (
      <CategoryNode key={category.id} category={category} {...props} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  parent: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.gap,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
  },
  name: {flex: 1},
  children: {
    borderLeftWidth: 2,
    marginLeft: spacing.gap,
    paddingLeft: spacing.tight,
  },
});

export default CategoryTree;
