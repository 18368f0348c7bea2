import { parseScannedBadge, parseTypedBadge } from '../../src/utils/badgeCodes';

test.each([
  ['app:K7M4QX9TRD', { code: 'K7M4QX9TRD', source: 'app_qr' }],
  ['K7M4QX9TRD', { code: 'K7M4QX9TRD', source: 'badge' }],
  ['https://example.org', null],
  ['app:', null],
])('parseScannedBadge(%j)', (text, expected) => {
  expect(parseScannedBadge(text)).toEqual(expected);
});

test.each([
  [' k7m4q x9trd ', { code: 'K7M4QX9TRD', source: 'manual' }],
  ['K7M4Q-X9TRD', { code: 'K7M4QX9TRD', source: 'manual' }],
  ['K7M40X9TRD', null],
  ['K7M4Q', null],
])('parseTypedBadge(%j)', (text, expected) => {
  expect(parseTypedBadge(text)).toEqual(expected);
});
