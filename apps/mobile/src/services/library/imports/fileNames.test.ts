import { getExtension, getTitleFromFileName } from './fileNames';

it.each([
  ['Week 3: 100% città.pdf', 'Week 3: 100% città'],
  ['citta\u0300.PDF', 'città'],
  ['  water_cycle \n notes .pdf', 'water cycle notes'],
  ['Unit 1.2', 'Unit 1.2'],
  ['.pdf', 'Untitled'],
  [`${'a'.repeat(59)}😀.pdf`, 'a'.repeat(59)],
])('titles the file %j as %j', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});

it.each([
  ['memo.M4A', 'm4a'],
  ['clip.3gp', '3gp'],
  ['memo', undefined],
  ['memo./../x', undefined],
])('reads the extension of %j as %j', (fileName, expectedExtension) => {
  expect(getExtension(fileName)).toBe(expectedExtension);
});
