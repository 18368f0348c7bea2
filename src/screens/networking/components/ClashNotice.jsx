import { Notice } from '../../../components';
import { i18n } from '../../../i18n';
import { formatTitles } from '../../../utils/dayPlan';

/** Names the day plan items in `clashes`, as returned by `findClashes`. */
export function describeClashes(clashes) {
  return i18n.t('networking.clash', { titles: formatTitles(clashes) });
}

export function ClashNotice({ clashes }) {
  return clashes.length > 0 ? (
    <Notice icon="warning-outline" message={describeClashes(clashes)} />
  ) : null;
}
