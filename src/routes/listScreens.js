import AddProductsScreen from '~screens/lists/AddProductsScreen';
import ListScreen from '~screens/lists/ListScreen';
import ListsScreen from '~screens/lists/ListsScreen';
import SaveToListScreen from '~screens/lists/SaveToListScreen';

export const listScreens = {Lists: ListsScreen, List: ListScreen};

export const listRootScreens = {
  AddProducts: AddProductsScreen,
  SaveToList: SaveToListScreen,
};
