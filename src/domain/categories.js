/** Returns the children of `parentId`; null gives the top level. */
export const listChildCategories = (categories, parentId) =>
  categories.filter(category => category.parentId === parentId);

/** Returns the categories from the top level down to `categoryId`. */
export const getCategoryPath = (categories, categoryId) => {
  const category = categories.find(({id}) => id === categoryId);
  if (!category) {
    return [];
  }
  // Removing the category ends the recursion even if the parents form a cycle.
  const otherCategories = categories.filter(other => other !== category);
  return [...getCategoryPath(otherCategories, category.parentId), category];
};

/**
 * Returns the level of the tree to offer while `categoryId` is selected: its
 * `options` are the category's children, or its siblings if it has none, and
 * `ancestors` lead down to them.
 */
export const getCategoryLevel = (categories, categoryId) => {
  const path = getCategoryPath(categories, categoryId);
  const isLeaf = listChildCategories(categories, categoryId).length === 0;
  const ancestors = isLeaf ? path.slice(0, -1) : path;
  const parentId = ancestors.at(-1)?.id ?? null;
  return {ancestors, options: listChildCategories(categories, parentId)};
};
