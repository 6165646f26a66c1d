/** Parses a `|`-separated table with a header row into objects, omitting blank cells. */
export const parseTable = text => {
  const [header, ...rows] = text
    .trim()
    .split('\n')
    .map(line => line.split('|').map(cell => cell.trim()));
  return rows.map(cells =>
    Object.fromEntries(
      cells
        .map((cell, index) => [header[index], cell])
        .filter(([, cell]) => cell !== ''),
    ),
  );
};

/** Returns the Cartesian product of two variant lists, each pair merged. */
export const combineVariants = (firstVariants, secondVariants) =>
  firstVariants.flatMap(first =>
    secondVariants.map(second => ({...first, ...second})),
  );

/** Expands a `{value: price}` map into variants that hold the value under `key`. */
export const listPrices = (key, pricesByValue) =>
  Object.entries(pricesByValue)
    .sort(([first], [second]) => Number(first) - Number(second))
    .map(([value, price]) => ({[key]: value, price}));
