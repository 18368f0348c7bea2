import {
  buildLeadEntries,
  filterLeadEntries,
  upsertLead,
} from '../../src/utils/leadEntries';
import { createSample } from '../support/samples';

const getTime = hour => `2027-05-14T${hour}:00:00+00:00`;
const maya = createSample('Lead', {
  id: 'maya',
  name: 'Maya Lind',
  note: 'Pilot in Malmö',
  tags: ['Demo', 'Pilot'],
  capturedById: 'jonas',
  capturedAt: getTime(12),
});
const priya = createSample('Lead', {
  id: 'priya',
  name: 'Priya Nair',
  tags: ['Demo'],
  capturedAt: getTime(10),
});

test('a queued edit shows on its lead', () => {
  const changes = { rating: null, addedTags: ['Quote'], removedTags: ['Demo'] };

  const entries = buildLeadEntries(
    [maya],
    [{ target: { leadId: 'maya' }, changes }],
  );

  expect(entries).toEqual([
    { ...maya, rating: null, tags: ['Pilot', 'Quote'], isUnsynced: true },
  ]);
});

test('operations on one badge form one local entry', () => {
  const target = { code: 'K7M4QX9TRD' };
  const operations = [{ note: 'Quote' }, {}].map(changes => ({
    target,
    changes,
  }));

  expect(buildLeadEntries([], operations)).toMatchObject([
    { name: 'Badge K7M4Q X9TRD', note: 'Quote' },
  ]);
});

test('an edit of a deleted lead becomes a local entry with its note', () => {
  const operation = {
    target: { leadId: 'maya', name: 'Maya Lind' },
    changes: { note: 'Quote' },
    rejectionCode: 'lead_not_found',
  };

  expect(buildLeadEntries([], [operation])).toMatchObject([
    {
      isLocal: true,
      name: 'Maya Lind',
      note: 'Quote',
      rejectionCode: 'lead_not_found',
    },
  ]);
});

test('upsertLead keeps the newest capture first', () => {
  const lead = { ...maya, id: 'henrik', capturedAt: getTime(11) };

  expect(upsertLead([maya, priya], lead)).toEqual([maya, lead, priya]);
});

test('upsertLead ignores an outdated copy', () => {
  const outdated = { ...maya, note: '', updatedAt: getTime('01') };

  expect(upsertLead([maya], outdated)).toEqual([maya]);
});

test.each([
  [{ searchText: 'MALMO lind' }, [maya]],
  [{ searchText: 'lind nair' }, []],
  [{ tags: ['Demo'] }, [maya, priya]],
  [{ tags: ['Demo', 'Pilot'] }, [maya]],
  [{ capturedById: 'jonas' }, [maya]],
])('filterLeadEntries with %j', (filters, expected) => {
  const allFilters = { searchText: '', tags: [], ...filters };

  expect(filterLeadEntries([maya, priya], allFilters)).toEqual(expected);
});
