/** Drives the app's lead queue, without its screens, against the real server. */

import { createRequire } from 'node:module';

import fc from 'fast-check';

import { expect, LOGINS, test } from '../support/fixtures.mjs';

// The app's modules import without file extensions, which only `require` resolves.
const require = createRequire(import.meta.url);
const {
  httpClient,
  setApiUrl,
  setCredentials,
} = require('../../src/services/apiClient');
const { createLeadQueue } = require('../../src/services/leadQueue');
const {
  buildLeadEntries,
  getEntryTarget,
} = require('../../src/utils/leadEntries');

const RUN_COUNT = 25;
const PERSON_COUNT = 2;
const FIRST_SCAN_TIME = Date.parse('2027-05-14T07:00:00Z');

const stepArbitrary = fc.record({
  action: fc.constantFrom('scan', 'edit', 'sync', 'loseResponse', 'restart'),
  phoneIndex: fc.nat(1),
  personIndex: fc.nat(PERSON_COUNT - 1),
  minute: fc.nat(90),
  // Three long notes exceed the limit of one note.
  noteLength: fc.constantFrom(0, 10, 900),
});

/** One colleague's phone, whose copy of the leads is as old as its last sync. */
class QueueClient {
  constructor(account) {
    const values = new Map();
    this.account = account;
    this.leads = [];
    this.storage = {
      getItem: async key => values.get(key),
      setItem: async (key, value) => values.set(key, value),
    };
  }

  restart() {
    this.queue = createLeadQueue({
      storage: this.storage,
      userId: this.account.user.id,
    });
    return this.queue.load();
  }

  findEntry(person) {
    const operations = this.queue.operationsStore.getValue();
    return buildLeadEntries(this.leads, operations).find(
      entry =>
        entry.userId === person.id || entry.target?.code === person.badgeCode,
    );
  }

  uploadOperations() {
    setCredentials({ token: this.account.token, userId: this.account.user.id });
    return this.queue.syncOperations();
  }

  async sync() {
    await this.uploadOperations();
    this.leads = await this.account.call('GET /leads');
  }

  /** The server applies the next operation, and its response never arrives. */
  async loseResponse() {
    const { response } = httpClient.interceptors;
    const interceptorId = response.use(() =>
      Promise.reject(new Error('Connection reset.')),
    );
    await this.uploadOperations();
    response.eject(interceptorId);
  }
}

/** Runs `steps` and returns, for each of `people`, the scan times and notes that were entered. */
async function runSteps(steps, phones, people) {
  const inputs = people.map(() => ({ times: [], notes: [] }));
  for (const [index, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    const person = people[step.personIndex];
    const { times, notes } = inputs[step.personIndex];
    const note = step.noteLength
      ? `[${index}]`.padEnd(step.noteLength, '.')
      : '';

    if (step.action === 'scan') {
      const time = FIRST_SCAN_TIME + step.minute * 60000;
      const target = {
        code: person.badgeCode,
        source: 'badge',
        exhibitorId: phone.account.user.exhibitorId,
        capturedAt: new Date(time).toISOString(),
      };
      await phone.queue.addOperation(target, { note });
      times.push(time);
      notes.push(note);
    } else if (step.action === 'edit') {
      const entry = phone.findEntry(person);
      const changes = entry && {
        baseNote: entry.note,
        note: `${entry.note} ${note}`,
      };
      if (changes?.note.length <= 2000) {
        await phone.queue.addOperation(getEntryTarget(entry), changes);
        notes.push(note);
      }
    } else {
      await phone[step.action]();
    }
  }
  return inputs;
}

test('any interleaving ends with one lead per person, the earliest time and every note', async ({
  server,
}) => {
  test.slow();
  setApiUrl(server.url);
  const accounts = await Promise.all(
    [LOGINS.exhibitor, LOGINS.secondExhibitor].map(email =>
      server.signIn(email),
    ),
  );
  const demoLeads = await accounts[0].call('GET /leads');
  const uncapturedPeople = (await server.call('GET /dev/users')).filter(
    user => !demoLeads.some(lead => lead.userId === user.id),
  );

  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 12,
    maxLength: 30,
  });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const people = uncapturedPeople.splice(0, PERSON_COUNT);
    const phones = accounts.map(account => new QueueClient(account));
    await Promise.all(phones.map(phone => phone.restart()));

    const inputs = await runSteps(steps, phones, people);
    for (const phone of phones) {
      await phone.sync();
      expect(phone.queue.operationsStore.getValue()).toEqual([]);
    }

    for (const [index, { times, notes }] of inputs.entries()) {
      const leads = phones
        .at(-1)
        .leads.filter(lead => lead.userId === people[index].id);
      const text = leads
        .flatMap(lead => [lead.note, ...lead.overflowNotes])
        .join('\n');
      const expectedTimes = times.length ? [Math.min(...times)] : [];
      expect(leads.map(lead => Date.parse(lead.capturedAt))).toEqual(
        expectedTimes,
      );
      expect(notes.filter(note => !text.includes(note))).toEqual([]);
    }
  });

  // Shrinking would use up the demo's participants.
  await fc.assert(property, {
    seed: 2027,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
