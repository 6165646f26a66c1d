import cartReducer from './cartSlice';
import listEditsReducer from './listEditsSlice';
import listsReducer from './listsSlice';
import offlineProductsReducer from './offlineProductsSlice';
import {devicePreferencesSlice, userPreferencesSlice} from './preferencesSlice';

/** Each reducer is stored under its own key, once for the phone. */
export const deviceReducers = {
  devicePreferences: devicePreferencesSlice.reducer,
};

/** Each reducer is stored under its own key, once for each user. */
export const userReducers = {
  cart: cartReducer,
  listEdits: listEditsReducer,
  userPreferences: userPreferencesSlice.reducer,
};

/** These exceed the size of one key, so src/sync stores them under cache keys. */
export const memoryReducers = {
  lists: listsReducer,
  offlineProducts: offlineProductsReducer,
};
