import {createSlice} from '@reduxjs/toolkit';

const createPreferencesSlice = name =>
  createSlice({
    name,
    initialState: {},
    reducers: {
      valueChanged: (state, {payload: {key, value}}) => {
        state[key] = value;
      },
    },
  });

export const devicePreferencesSlice =
  createPreferencesSlice('devicePreferences');

export const userPreferencesSlice = createPreferencesSlice('userPreferences');
