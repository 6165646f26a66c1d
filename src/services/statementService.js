import ApiError from './ApiError';

export const PDF_MIME_TYPE = 'application/pdf';

/**
 * Resolves to null before the account's first statement.
 *
 * @returns {Promise<import('./apiTypes').Statement | null>}
 */
export const fetchLatestStatement = api =>
  api.get('/statements/latest', {schemaName: 'Statement'}).catch(error => {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  });

/** Downloads the PDF of `statement` and resolves to its path. */
export const downloadStatementPdf = async (api, files, statement) => {
  const {path, status, contentType} = await files
    .downloadFile({
      ...api.getDownloadOptions(statement.pdfUrl),
      fileName: `statement-${statement.periodEnd}.pdf`,
    })
    .catch(() => {
      throw new ApiError('network');
    });

  // The adapter saves any body, and a captive portal answers 200 with HTML.
  if (status !== 200 || !contentType?.startsWith(PDF_MIME_TYPE)) {
    await files.deleteFile(path);
    throw new ApiError('response', {status});
  }
  return path;
};
