import { readBuildSettings } from '../../scripts/buildSettings';

test('a debug build defaults to the dev server', () => {
  const { apiUrl } = readBuildSettings({ environment: { API_PORT: '6000' } });

  expect(apiUrl).toBe('http://localhost:6000');
});

test.each([{}, { API_URL: 'http://summit.example.org' }])(
  'a release build refuses %j',
  environment => {
    expect(() => readBuildSettings({ isRelease: true, environment })).toThrow(
      'requires an https API_URL',
    );
  },
);

test('a trailing slash is removed from API_URL', () => {
  const environment = { API_URL: 'https://summit.example.org/' };

  const { apiUrl } = readBuildSettings({ isRelease: true, environment });

  expect(apiUrl).toBe('https://summit.example.org');
});

test.each([
  ['API_URL', 'summit.example.org'],
  ['API_URL', 'https://example.org/api'],
  ['PASSKEY_DOMAIN', 'https://example.org'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readBuildSettings({ environment: { [name]: value } })).toThrow(
    name,
  );
});
