import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  devicePreferencesSlice,
  userPreferencesSlice,
} from '~redux/reducers/preferencesSlice';

const usePreference = (slice, key, defaultValue) => {
  const dispatch = useDispatch();
  const storedValue = useSelector(state => state[slice.name][key]);
  const setValue = useCallback(
    value => dispatch(slice.actions.valueChanged({key, value})),
    [dispatch, slice, key],
  );
  return [storedValue ?? defaultValue, setValue];
};

/** Returns `[value, setValue]`, stored once for the phone. */
export const useDevicePreference = (key, defaultValue) =>
  usePreference(devicePreferencesSlice, key, defaultValue);

/** Returns `[value, setValue]`, stored for the current user or the guest. */
export const useUserPreference = (key, defaultValue) =>
  usePreference(userPreferencesSlice, key, defaultValue);
