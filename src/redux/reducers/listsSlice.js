import {createSlice} from '@reduxjs/toolkit';
import {listEditActions} from './listEditsSlice';

const initialState = {
  isRestored: false,
  // The lists as the server last sent them, without the pending edits.
  listsById: {},
  // In ms; 0 until the device holds every list.
  syncedAt: 0,
  lastOpenedListId: null,
};

const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    snapshotRestored: (state, {payload: snapshot}) => ({
      ...state,
      ...snapshot,
      isRestored: true,
    }),
    listOpened: (state, {payload: listId}) => {
      state.lastOpenedListId = listId;
    },
  },
  extraReducers: builder =>
    builder.addCase(listEditActions.batchSettled, (state, {payload}) => ({
      ...state,
      ...payload.snapshot,
    })),
});

export const listActions = listsSlice.actions;

export default listsSlice.reducer;
