import {createSlice, nanoid} from '@reduxjs/toolkit';

const MAX_REFUSAL_MESSAGES = 50;

const initialState = {
  // Edits that the server has not acknowledged, oldest first.
  pending: [],
  // How many of them have been sent, and so may have been applied.
  sentCount: 0,
  // What the server refused, until the user has read it.
  refusalMessages: [],
};

/** A run of taps on a stepper becomes one edit, as long as it is unsent. */
const supersedesLastEdit = ({pending, sentCount}, edit) => {
  const lastEdit = pending[pending.length - 1];
  return (
    pending.length > sentCount &&
    edit.type === 'setQuantity' &&
    ['type', 'listId', 'productId'].every(key => lastEdit[key] === edit[key])
  );
};

const listEditsSlice = createSlice({
  name: 'listEdits',
  initialState,
  reducers: {
    editsQueued: {
      prepare: edits => ({
        payload: edits.map(edit => ({
          ...edit,
          id: nanoid(),
          queuedAt: Date.now(),
        })),
      }),
      reducer: (state, {payload: edits}) => {
        if (edits.length > 0 && supersedesLastEdit(state, edits[0])) {
          state.pending.pop();
        }
        state.pending.push(...edits);
      },
    },
    batchSent: (state, {payload: editCount}) => {
      state.sentCount = Math.max(state.sentCount, editCount);
    },
    // `snapshot`, if present, is read by listsSlice in the same update.
    batchSettled: (state, {payload: {editIds, refusalMessages}}) => {
      if (editIds.length === 0) {
        return;
      }
      state.pending = state.pending.filter(({id}) => !editIds.includes(id));
      state.sentCount = Math.max(state.sentCount - editIds.length, 0);
      state.refusalMessages = [
        ...new Set([...state.refusalMessages, ...refusalMessages]),
      ].slice(-MAX_REFUSAL_MESSAGES);
    },
    refusalsRead: (state, {payload: messages}) => {
      state.refusalMessages = state.refusalMessages.filter(
        message => !messages.includes(message),
      );
    },
  },
});

export const listEditActions = listEditsSlice.actions;

export default listEditsSlice.reducer;
