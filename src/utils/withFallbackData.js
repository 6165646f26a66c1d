/**
 * Returns `query`, which has no data, as if it had cached `data` at the time
 * `savedAt`. The layouts then show that data, marked "as of".
 */
const withFallbackData = (query, data, savedAt) => ({
  ...query,
  data,
  dataUpdatedAt: savedAt,
  isRefetchError: query.isError,
});

export default withFallbackData;
