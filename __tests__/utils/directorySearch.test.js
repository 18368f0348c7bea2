import { createDirectorySearch } from '../../src/utils/directorySearch';

const PEOPLE = [
  ['Anna Lindberg', 'Nurse', 'Harbour Health'],
  ['Berglind Øster', 'Founder', 'Fjord Capital'],
  ['Chloé Müller', 'Cardiologist', 'St Anne’s'],
  ['Jonas Weber', 'Founder', 'Helix Labs'],
  ['Łukasz Nowak', 'Geriatrician', 'Helix Labs'],
].map(([name, title, company]) => ({ name, title, company }));

function searchNames(searchText) {
  return createDirectorySearch(PEOPLE)(searchText).map(({ name }) => name);
}

test.each([
  ['chloe MULLER', 'Chloé Müller'],
  ['lukasz', 'Łukasz Nowak'],
  ['oster', 'Berglind Øster'],
  ['muler', 'Chloé Müller'],
  ['jonsa', 'Jonas Weber'],
  ['cardiolgist', 'Chloé Müller'],
  ['helix founder', 'Jonas Weber'],
  ["st anne's", 'Chloé Müller'],
])('"%s" finds only %s', (searchText, expectedName) => {
  expect(searchNames(searchText)).toEqual([expectedName]);
});

test('a word that starts with the text precedes one that contains it', () => {
  expect(searchNames('berg')).toEqual(['Berglind Øster', 'Anna Lindberg']);
});

test('blank text lists everyone in the given order', () => {
  expect(searchNames('  ')).toEqual(PEOPLE.map(({ name }) => name));
});

test('unrelated text finds nobody', () => {
  expect(searchNames('submarine')).toEqual([]);
});
