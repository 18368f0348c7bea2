import Fuse from 'fuse.js';

import { normalizeText } from './text';

const WORD_SEPARATOR = /[\s,.·&()/'’-]+/;
const MIN_FUZZY_WORD_LENGTH = 4;
const MAX_CORRECTION_COUNT = 12;
// One wrong letter in four.
const CLOSE_SCORE = 0.25;
// A word with this many literal matches is taken to be spelled correctly.
const ENOUGH_LITERAL_MATCHES = 10;
const FUSE_OPTIONS = {
  includeScore: true,
  ignoreDiacritics: true,
  ignoreFieldNorm: true,
  threshold: 0.4,
  // Matches must begin near the start of a word.
  distance: 10,
};
// Lower is better. A correction adds its Fuse score, which is below 1.
const PENALTIES = { prefix: 0, substring: 1, correction: 2 };

function splitWords(text) {
  return normalizeText(text).split(WORD_SEPARATOR).filter(Boolean);
}

function indexPeopleByWord(people) {
  const peopleByWord = new Map();
  for (const person of people) {
    const text = `${person.name} ${person.title} ${person.company}`;
    for (const word of splitWords(text)) {
      if (!peopleByWord.has(word)) {
        peopleByWord.set(word, []);
      }
      peopleByWord.get(word).push(person);
    }
  }
  return peopleByWord;
}

/** Returns the Fuse results for `searchWord` that are close, or else the closest ones. */
function findCorrections(fuse, searchWord) {
  const results = fuse.search(searchWord, { limit: MAX_CORRECTION_COUNT });
  return results.filter(
    ({ score }) => score <= Math.max(CLOSE_SCORE, results[0].score),
  );
}

/**
 * Returns `searchPeople(searchText)`, which lists, best first, the `people` whose name, title
 * or company matches every word of the text, forgiving accents and typos.
 *
 * Fuse searches the distinct words, which are far fewer and shorter than the people's fields.
 */
export function createDirectorySearch(people) {
  const peopleByWord = indexPeopleByWord(people);
  const words = [...peopleByWord.keys()];
  const fuse = new Fuse(words, FUSE_OPTIONS);

  function getPenaltiesByPerson(searchWord) {
    const penalties = new Map();
    function addMatches(word, penalty) {
      for (const person of peopleByWord.get(word)) {
        penalties.set(
          person,
          Math.min(penalty, penalties.get(person) ?? penalty),
        );
      }
    }

    for (const word of words.filter(item => item.includes(searchWord))) {
      const isPrefix = word.startsWith(searchWord);
      addMatches(word, isPrefix ? PENALTIES.prefix : PENALTIES.substring);
    }
    if (
      searchWord.length >= MIN_FUZZY_WORD_LENGTH &&
      penalties.size < ENOUGH_LITERAL_MATCHES
    ) {
      for (const { item, score } of findCorrections(fuse, searchWord)) {
        addMatches(item, PENALTIES.correction + score);
      }
    }
    return penalties;
  }

  // Typing changes only the last word, so the previous search's words are not searched again.
  let penaltiesByWord = new Map();

  return function searchPeople(searchText) {
    penaltiesByWord = new Map(
      splitWords(searchText).map(word => [
        word,
        penaltiesByWord.get(word) ?? getPenaltiesByPerson(word),
      ]),
    );
    const penaltyMaps = [...penaltiesByWord.values()];
    return people
      .filter(person => penaltyMaps.every(penalties => penalties.has(person)))
      .map(person => ({
        person,
        penalty: penaltyMaps.reduce((sum, map) => sum + map.get(person), 0),
      }))
      .sort((first, second) => first.penalty - second.penalty)
      .map(({ person }) => person);
  };
}
