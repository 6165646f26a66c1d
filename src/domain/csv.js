const BYTE_ORDER_MARK = '\uFEFF';

/** Counts the rows after the header that end in a line break, so are whole. */
export const countCsvRows = text => {
  // A quoted cell may hold line breaks, and a cut may leave it unclosed.
  const quotedCellOrLineEnd = /"[^"]*"?|(\n)/g;
  let lineCount = 0;
  for (const [, lineEnd] of text.matchAll(quotedCellOrLineEnd)) {
    lineCount += lineEnd ? 1 : 0;
  }
  return lineCount - 1;
};

/** Some HTTP stacks drop the mark as they decode a response, and some keep it. */
export const ensureByteOrderMark = text =>
  text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
