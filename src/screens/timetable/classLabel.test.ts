import { listClassLines } from './classLabel';

it.each([
  ['9b German', 55, ['9b', 'German']],
  ['9b German', 41, ['9b', 'Ger']],
  ['7a Geschichte', 55, ['7a', 'Ges']],
  ['Year 10 Maths', 41, ['Year', '10', 'Maths']],
  ['Year10b', 41, ['Year10b']],
  [undefined, 41, []],
])('splits %s in a block of %d pt into %j', (className, blockWidth, expectedLines) => {
  expect(listClassLines(className, blockWidth)).toEqual(expectedLines);
});
