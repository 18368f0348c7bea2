/**
 * An entry is a lead as this phone shows it: the server's lead with the queued
 * changes applied, or a local entry for operations that match no known lead.
 */

import { i18n } from '../i18n';
import { formatBadgeCode, normalizeText } from './text';
import { toMilliseconds } from './time';

const searchTextByEntry = new WeakMap();

/** Returns the key that all operations on one badge or one lead share. */
export function getTargetKey(target) {
  return target.leadId ?? target.code;
}

/** Whether both targets stem from the same scan, or from the same lead. */
export function isSameTarget(first, second) {
  return (
    getTargetKey(first) === getTargetKey(second) &&
    first.capturedAt === second.capturedAt
  );
}

/** Returns the target under which changes to `entry` are queued. */
export function getEntryTarget({ target, id, name, capturedAt }) {
  return target ?? { leadId: id, name, capturedAt };
}

/** Returns `entry` with `changes` (the fields of `LeadChanges`) applied. */
export function applyChanges(entry, changes) {
  const {
    note = entry.note,
    rating = entry.rating,
    addedTags = [],
    removedTags = [],
  } = changes;
  const keptTags = entry.tags.filter(tag => !removedTags.includes(tag));
  const tags = [...new Set([...keptTags, ...addedTags])];
  return { ...entry, note, rating, tags };
}

export function hasDetails({ note, rating, tags }) {
  return Boolean(note.trim() || rating || tags.length);
}

export function createLocalEntry(target) {
  return {
    id: `local:${getTargetKey(target)}`,
    isLocal: true,
    isUnsynced: true,
    target,
    name:
      target.name ??
      i18n.t('leads.badge', { code: formatBadgeCode(target.code) }),
    capturedAt: target.capturedAt,
    note: '',
    rating: null,
    tags: [],
  };
}

/** Returns the local entries, newest first, and then `leads`. An unchanged lead keeps its identity. */
export function buildLeadEntries(leads, operations) {
  const operationsByKey = new Map();
  for (const operation of operations) {
    const key = getTargetKey(operation.target);
    operationsByKey.set(key, [...(operationsByKey.get(key) ?? []), operation]);
  }

  const entriesById = new Map(leads.map(lead => [lead.id, lead]));
  const localEntries = [];
  for (const [key, group] of operationsByKey) {
    const applyGroup = entry =>
      group.map(({ changes }) => changes).reduce(applyChanges, entry);
    const { rejectionCode } = group.find(other => other.rejectionCode) ?? {};
    const lead = entriesById.get(key);
    if (lead && !rejectionCode) {
      entriesById.set(key, { ...applyGroup(lead), isUnsynced: true });
    } else {
      const entry = applyGroup(createLocalEntry(group[0].target));
      localEntries.unshift({ ...entry, rejectionCode });
    }
  }
  return [...localEntries, ...entriesById.values()];
}

/** Returns `leads`, newest first, with `lead` inserted or replaced, unless their copy is newer. */
export function upsertLead(leads, lead) {
  const existing = leads.find(other => other.id === lead.id);
  if (
    existing &&
    toMilliseconds(existing.updatedAt) > toMilliseconds(lead.updatedAt)
  ) {
    return leads;
  }
  if (existing?.capturedAt === lead.capturedAt) {
    return leads.map(other => (other === existing ? lead : other));
  }
  const others = leads.filter(other => other !== existing);
  const capturedAt = toMilliseconds(lead.capturedAt);
  const index = others.findIndex(
    other => toMilliseconds(other.capturedAt) <= capturedAt,
  );
  others.splice(index === -1 ? others.length : index, 0, lead);
  return others;
}

// Cached per entry, because normalizing thousands of notes on every keystroke drops frames.
function getSearchText(entry) {
  if (!searchTextByEntry.has(entry)) {
    const { name, title, company, email, note, tags, overflowNotes } = entry;
    const values = [name, title, company, email, note, tags, overflowNotes];
    searchTextByEntry.set(entry, normalizeText(values.flat().join(' ')));
  }
  return searchTextByEntry.get(entry);
}

/** Keeps the entries with every word of `searchText`, every one of `tags` and, if given, `capturedById`. */
export function filterLeadEntries(entries, { searchText, tags, capturedById }) {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  return entries.filter(
    entry =>
      (!capturedById || entry.isLocal || entry.capturedById === capturedById) &&
      tags.every(tag => entry.tags.includes(tag)) &&
      words.every(word => getSearchText(entry).includes(word)),
  );
}

/** Returns the tags of `entries`, most used first. */
export function listTagsByUsage(entries) {
  const counts = new Map();
  for (const tag of entries.flatMap(entry => entry.tags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return [...counts.keys()]
    .sort()
    .sort((first, second) => counts.get(second) - counts.get(first));
}
