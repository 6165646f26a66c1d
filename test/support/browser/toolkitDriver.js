/** Opens the choice field `label` and picks `options` in turn in its sheet. */
export const pickOption = async (page, label, ...options) => {
  await page.getByRole('button', {name: new RegExp(`^${label}, `)}).click();
  await chooseInSheet(page, options);
};

const chooseInSheet = async (page, options) => {
  const sheet = page.getByRole('dialog');
  for (const name of options) {
    await sheet.getByRole('radio', {name}).click();
  }
  await sheet.waitFor({state: 'hidden'});
};

export const getResult = page => page.getByRole('region', {name: 'Result'});

export const enterRun = async (app, currentA, lengthM) => {
  await app.getField('Design current').fill(currentA);
  await app.getField('Run length').fill(lengthM);
};

/** Enters a 9.5 kW shower on a B50 over 18 m in Cable sizing. */
export const enterShower = async (app, page) => {
  await app.getField('Load').fill('9.5');
  await pickOption(page, 'Breaker', 'B50');
  await app.getField('Run length').fill('18');
};

/** Adds `count` cables of `size`, such as "6 mm²", in Conduit fill. */
export const addConduitCables = async (app, page, {kind, size, count}) => {
  await app.tap('Add a cable');
  await chooseInSheet(page, [kind, new RegExp(`^${size.replace('.', '\\.')}`)]);
  await app.getField(`Quantity of ${size}`).fill(String(count));
};
