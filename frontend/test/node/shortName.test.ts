import { expect, it } from 'vitest';
import { shortName } from '../../src/lib/shortName';

it.each([
  ['Jonas Lindqvist', 'Jonas Lindqvist'],
  ['Maximiliana Wolfeschlegelsteinhausen', 'Maximiliana W.'],
  ['Anneliese van der Westhuizen', 'Anneliese W.'],
  ['Venkatanarasimharajuvaripeta', 'Venkatanarasimharajuvaripeta'],
  ['Bartholomew Featherstone Jr.', 'Bartholomew F.'],
  ['Bartholomew Featherstone III', 'Bartholomew F.'],
  ['Maximiliana Augusta 𠮷田', 'Maximiliana 𠮷.'],
  ['', ''],
])('shortens "%s" to "%s"', (name, short) => {
  expect(shortName(name)).toBe(short);
});
