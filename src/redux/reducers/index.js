import cartReducer from './cartSlice';
import {devicePreferencesSlice, userPreferencesSlice} from './preferencesSlice';

/** Each reducer is stored under its own key, once for the phone. */
export const deviceReducers = {
  devicePreferences: devicePreferencesSlice.reducer,
};

/** Each reducer is stored under its own key, once for each user. */
export const userReducers = {
  cart: cartReducer,
  userPreferences: userPreferencesSlice.reducer,
};
