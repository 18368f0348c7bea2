import { i18n } from '../../i18n';

const MAX_EXCERPT_LENGTH = 80;

export function getAuthorName({ author }) {
  return author?.name ?? i18n.t('chat.deletedAuthor');
}

/** Returns the notice that replaces the text of `message`, or null if the text is shown. */
export function getPlaceholder(message, blockedUserIds) {
  if (message.status !== 'visible') {
    return i18n.t(`chat.placeholders.${message.status}`);
  }
  return blockedUserIds?.has(message.author?.id)
    ? i18n.t('chat.placeholders.blocked')
    : null;
}

/** Returns the start of `text`, on one line. */
export function getExcerpt(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : characters.join('');
}
