const createParams = knownRevisions => ({
  knownRevisions: knownRevisions.join(',') || undefined,
});

/**
 * Lists at `knownRevisions` come back with null `lines`.
 * @returns {Promise<import('./apiTypes').UserLists>}
 */
export const fetchLists = (api, knownRevisions) =>
  api.get('/lists', {
    params: createParams(knownRevisions),
    schemaName: 'UserLists',
  });

/** @returns {Promise<import('./apiTypes').ListEditResult>} */
export const sendListEdits = (api, edits, knownRevisions) =>
  api.put(
    '/lists',
    {edits: edits.map(({queuedAt, ...edit}) => edit)},
    {params: createParams(knownRevisions), schemaName: 'ListEditResult'},
  );
