import { findBannerPoll, mergePoll } from '../../src/utils/polls';

const starredIds = new Set(['starred']);
const otherPoll = { sessionId: 'other', myOptionId: null };
const starredPoll = { sessionId: 'starred', myOptionId: null };

test('the banner prefers the poll of a starred session', () => {
  expect(findBannerPoll([otherPoll, starredPoll], starredIds)).toBe(
    starredPoll,
  );
});

test('the banner prefers a poll without the user’s vote', () => {
  const votedPoll = { ...starredPoll, myOptionId: 'tea' };

  expect(findBannerPoll([votedPoll, otherPoll], starredIds)).toBe(otherPoll);
});

test('a public update keeps the user’s vote and results', () => {
  const poll = {
    question: 'Tae?',
    myOptionId: 'tea',
    results: { voteCount: 3 },
  };

  expect(mergePoll(poll, { question: 'Tea?', results: null })).toEqual({
    ...poll,
    question: 'Tea?',
  });
});
