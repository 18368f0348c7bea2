import { applyPendingUpvotes, sortQuestions } from '../../src/utils/questions';

test('questions sort by upvotes, and then oldest first', () => {
  const newer = { upvoteCount: 1, createdAt: '2027-05-14T09:00:00Z' };
  const older = { upvoteCount: 1, createdAt: '2027-05-14T08:00:00Z' };
  const top = { upvoteCount: 2, createdAt: '2027-05-14T10:00:00Z' };

  expect(sortQuestions([newer, older, top])).toEqual([top, older, newer]);
});

test('an upvote that is taken back before it is saved changes nothing', () => {
  const questions = [{ id: 'a', upvoteCount: 4, hasUpvoted: false }];
  const upvotes = [true, false].map(hasUpvoted => ({ id: 'a', hasUpvoted }));

  expect(applyPendingUpvotes(questions, upvotes)).toEqual(questions);
});
