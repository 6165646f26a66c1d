import {getCategoryLevel, getCategoryPath} from '~domain/categories';

const CATEGORIES = [
  {id: 'cable', parentId: null},
  {id: 'tools', parentId: null},
  {id: 'flex', parentId: 'cable'},
  {id: 'armoured', parentId: 'cable'},
  {id: 'xlpe', parentId: 'armoured'},
];

const getIds = categories => categories.map(({id}) => id);

describe('getCategoryLevel', () => {
  it.each([
    [null, [], ['cable', 'tools']],
    ['tools', [], ['cable', 'tools']],
    ['cable', ['cable'], ['flex', 'armoured']],
    ['flex', ['cable'], ['flex', 'armoured']],
    ['xlpe', ['cable', 'armoured'], ['xlpe']],
  ])('at %s has ancestors %j and options %j', (categoryId, ...expected) => {
    const {ancestors, options} = getCategoryLevel(CATEGORIES, categoryId);
    expect([getIds(ancestors), getIds(options)]).toEqual(expected);
  });
});

describe('getCategoryPath', () => {
  it('ends when the parents form a cycle', () => {
    const categories = [
      {id: 'a', parentId: 'b'},
      {id: 'b', parentId: 'a'},
    ];
    expect(getIds(getCategoryPath(categories, 'a'))).toEqual(['b', 'a']);
  });
});
