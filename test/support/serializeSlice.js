/** Returns `state` as redux-persist stores it: JSON of JSON-encoded values. */
const serializeSlice = state =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );

export default serializeSlice;
