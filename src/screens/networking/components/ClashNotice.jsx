import { Notice } from '../../../components';
import { i18n } from '../../../i18n';

/** Names the day plan items in `clashes`, as returned by `findClashes`. */
export function describeClashes(clashes) {
  const titles = clashes.map(item => `“${item.title}”`).join(', ');
  return i18n.t('networking.clash', { titles });
}

export function ClashNotice({ clashes }) {
  return clashes.length > 0 ? (
    <Notice icon="warning-outline" message={describeClashes(clashes)} />
  ) : null;
}
