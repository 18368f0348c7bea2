import { useTranslation } from 'react-i18next';

import { AppText, Column, Notice, Row, Tag } from '../../../components';
import { useCategoryLookup } from '../../../hooks/useCategoryLookup';
import { getToneForName, tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { LeadAvatar } from './LeadAvatar';
import { SyncTag } from './SyncTag';

/** Who the lead is, or why that is not known. `tag` replaces the sync state. */
export function LeadIdentity({ entry, tag }) {
  const { t } = useTranslation();
  const localHint = entry.rejectionCode
    ? t([
        `leads.sheet.rejectedBody.${entry.rejectionCode}`,
        'leads.sheet.rejectedBody.default',
      ])
    : t('leads.sheet.waitingBody');
  const subtitle = entry.isLocal
    ? localHint
    : joinDetails(entry.title, entry.company);

  return (
    <>
      <Row gap="md">
        <LeadAvatar entry={entry} size={54} />
        <Column fills gap="xs">
          <Row isSpread wraps gap="xs">
            <AppText role="heading" variant="header">
              {entry.name}
            </AppText>
            {tag || <SyncTag entry={entry} />}
          </Row>
          {Boolean(subtitle) && (
            <AppText variant="secondary">{subtitle}</AppText>
          )}
        </Column>
      </Row>
      <CategoryRow
        label={t('leads.seeks')}
        categoryIds={entry.seekCategoryIds}
      />
      <CategoryRow
        label={t('leads.offers')}
        categoryIds={entry.offerCategoryIds}
      />
      {entry.userId === null && (
        <Notice tone={tones.neutral} message={t('leads.reduced')} />
      )}
    </>
  );
}

function CategoryRow({ label, categoryIds = [] }) {
  const categories = useCategoryLookup()(categoryIds);
  if (categories.length === 0) {
    return null;
  }
  return (
    <Row wraps>
      <AppText variant="secondary">{label}</AppText>
      {categories.map(({ id, name }) => (
        <Tag key={id} label={name} tone={getToneForName(name)} />
      ))}
    </Row>
  );
}
