import {fitListName, formatListTotal, listNameFormSchema} from '~domain/lists';
import {validateForm} from '~domain/validateForm';
import {buildProduct} from '../../support/fixtures';

describe('list names', () => {
  it.each([
    ['  Van stock\n', 'Van stock'],
    ['Plot\t4\0', 'Plot 4'],
    ['Loft ⚡💡', 'Loft ⚡💡'],
    [fitListName(`${'x'.repeat(59)}💡`), 'x'.repeat(59)],
  ])('cleans %j', (name, expectedName) => {
    expect(validateForm(listNameFormSchema, {name}).values).toEqual({
      name: expectedName,
    });
  });

  it('refuses a blank name', () => {
    expect(validateForm(listNameFormSchema, {name: ' \n'}).errors).toEqual({
      name: 'Enter a name for the list',
    });
  });

  it('shortens a long name to fit its suffix', () => {
    expect(fitListName('x'.repeat(60), ' copy')).toBe(`${'x'.repeat(55)} copy`);
  });
});

it('shows the total as a lower bound while a line has no price', () => {
  const productLines = [{product: buildProduct(), qty: 10}];

  expect(formatListTotal({productLines, missingCount: 1})).toBe('From £28.60');
});
