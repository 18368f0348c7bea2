import '../../src/i18n';

import { filterSessions, NO_FILTERS } from '../../src/utils/agenda';
import { createSample } from '../support/samples';

test('a search matches the type of a session', () => {
  const talk = createSample('Session', { type: 'talk' });
  const workshop = createSample('Session', { type: 'workshop' });

  const matches = filterSessions([talk, workshop], {
    filters: NO_FILTERS,
    searchText: 'workshop',
  });

  expect(matches).toEqual([workshop]);
});
