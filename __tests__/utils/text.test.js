import { getInitials, matchesSearch } from '../../src/utils/text';

test.each([
  ['Prof. Dr Ines Duarte', 'ID'],
  ['Drew van der Berg', 'DB'],
  ['李娜', '李'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('a search ignores case, accents and word order', () => {
  expect(matchesSearch('MULLER zoe', ['Zoë Müller'])).toBe(true);
});
