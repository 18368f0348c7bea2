import { readdirSync, readFileSync } from 'fs';
import path from 'path';

import openApi from '../server/openapi.json';
import { i18n } from '../src/i18n';
import { areas } from '../src/navigation/areas';

const sourceDirectory = path.join(__dirname, '../src');
const sourceText = readdirSync(sourceDirectory, { recursive: true })
  .filter(name => /\.jsx?$/.test(name))
  .map(name => readFileSync(path.join(sourceDirectory, name), 'utf8'))
  .join('\n');

function listMatches(pattern) {
  return [...new Set([...sourceText.matchAll(pattern)].map(match => match[1]))];
}

test('every request is an operation in openapi.json', () => {
  const operations = listMatches(/'((?:GET|POST|PUT|PATCH|DELETE) \/[^']*)'/g);

  const unknownOperations = operations.filter(operation => {
    const [method, template] = operation.split(' ');
    return !openApi.paths[template]?.[method.toLowerCase()];
  });

  expect(operations).toContain('GET /me');
  expect(unknownOperations).toEqual([]);
});

test('every translation key has a text', () => {
  const keys = listMatches(/\bt\(\s*'([\w.]+)'/g);

  const missingKeys = keys.filter(key => !i18n.exists(key, { count: 2 }));

  expect(keys).toContain('common.retry');
  expect(missingKeys).toEqual([]);
});

test('every navigation target is a registered route', () => {
  const routeNames = Object.values(areas).flatMap(area => [
    area.tab?.name,
    ...Object.keys({
      ...area.screens,
      ...area.exhibitorScreens,
      ...area.organizerScreens,
    }),
  ]);
  const targets = listMatches(
    /\.(?:navigate|push|replace|popTo)\(\s*'([A-Z]\w+)'/g,
  );

  expect(targets.filter(name => !routeNames.includes(name))).toEqual(['Tabs']);
});
