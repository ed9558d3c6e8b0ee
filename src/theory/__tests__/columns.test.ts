import { columnsText } from '../columns';

it('puts tabs between cells, and a row on each line', () => {
  const rows = [
    ['Hit', 'Frames off'],
    ['Gunshot', -1.5],
  ];
  expect(columnsText(rows)).toBe('Hit\tFrames off\nGunshot\t-1.5');
});

it.each(['=1+1', '+1 more', '-3 dB', '@home'])('keeps %s from being read as a formula', (name) => {
  expect(columnsText([[name]])).toBe(`'${name}`);
});

it('sees a formula behind a space', () => {
  expect(columnsText([[' =A1']])).toBe("'=A1");
});

it('keeps a tab or a line break inside its cell', () => {
  expect(columnsText([['Door\topens\r\nslowly', 3]])).toBe('Door opens slowly\t3');
});

it('quotes a cell that opens with a quote', () => {
  expect(columnsText([['"Run!" she says']])).toBe('"""Run!"" she says"');
});
