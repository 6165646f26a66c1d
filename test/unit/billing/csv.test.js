import {countCsvRows, ensureByteOrderMark} from '~domain/csv';

describe('countCsvRows', () => {
  it.each([
    ['whole rows', 'code,name\r\nA,Tape\r\nB,Clip\r\n', 2],
    ['a quoted line break once', 'code,name\r\nA,"1"" gland\r\nbrass"\r\n', 1],
    ['no row that is cut short', 'code,name\r\nA,Tape\r\nB,Cl', 1],
    ['no row that is cut inside quotes', 'code,name\r\nA,"Gland\r\n', 0],
  ])('counts %s', (_description, text, expected) => {
    expect(countCsvRows(text)).toBe(expected);
  });
});

it.each(['code', '\uFEFFcode'])('leaves one byte order mark on %j', text => {
  expect(ensureByteOrderMark(text)).toBe('\uFEFFcode');
});
