import { isSpeakerOf } from './agenda';
import { toMilliseconds } from './time';

export function canModerateSession(user, session) {
  return user.role === 'organizer' || isSpeakerOf(session, user.id);
}

/** Whether `session` takes questions and ratings. */
export function acceptsFeedback(session) {
  return session.type !== 'break' && session.status !== 'cancelled';
}

/** Returns `questions` by upvotes, and then oldest first. */
export function sortQuestions(questions) {
  return [...questions].sort(
    (first, second) =>
      second.upvoteCount - first.upvoteCount ||
      toMilliseconds(first.createdAt) - toMilliseconds(second.createdAt),
  );
}

/** Applies `changes` to `question`, except an upvote total older than its own. */
function mergeQuestion(question, changes) {
  const { upvoteCount, upvoteVersion } =
    changes.upvoteVersion > question.upvoteVersion ? changes : question;
  return { ...question, ...changes, upvoteCount, upvoteVersion };
}

/** Merges each item of `changeList` into the question with its id. */
export function mergeQuestions(questions, changeList) {
  const changesById = new Map(changeList.map(changes => [changes.id, changes]));
  return questions.map(question =>
    changesById.has(question.id)
      ? mergeQuestion(question, changesById.get(question.id))
      : question,
  );
}

export function upsertQuestion(questions, question) {
  return questions.some(({ id }) => id === question.id)
    ? mergeQuestions(questions, [question])
    : [...questions, { isMine: false, hasUpvoted: false, ...question }];
}

/** Returns `questions` as they will be once `upvotes` (`{id, hasUpvoted}`, oldest first) are saved. */
export function applyPendingUpvotes(questions, upvotes) {
  const statesById = new Map(upvotes.map(item => [item.id, item.hasUpvoted]));
  return questions.map(question => {
    const hasUpvoted = statesById.get(question.id) ?? question.hasUpvoted;
    if (hasUpvoted === question.hasUpvoted) {
      return question;
    }
    const upvoteCount = Math.max(
      0,
      question.upvoteCount + (hasUpvoted ? 1 : -1),
    );
    return { ...question, hasUpvoted, upvoteCount };
  });
}
