import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller, SearchField } from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { toggleItem } from '../../../utils/collections';
import { listTagsByUsage } from '../../../utils/leadEntries';

// The search field finds the less used ones.
const MAX_TAG_CHIP_COUNT = 30;

/** `value` is the second argument of `filterLeadEntries`. */
export function LeadFilters({ entries, value, onChange }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const usedTags = useMemo(
    () => listTagsByUsage(entries).slice(0, MAX_TAG_CHIP_COUNT),
    [entries],
  );
  const isMineOnly = value.capturedById !== null;

  return (
    <>
      <SearchField
        placeholder={t('leads.list.search', { count: entries.length })}
        value={value.searchText}
        onChangeText={searchText => onChange({ ...value, searchText })}
      />
      <ChipScroller>
        <Chip
          label={t('leads.list.mineOnly')}
          isSelected={isMineOnly}
          onPress={() =>
            onChange({ ...value, capturedById: isMineOnly ? null : user.id })
          }
        />
        {[...new Set([...usedTags, ...value.tags])].map(tag => (
          <Chip
            key={tag}
            label={tag}
            isSelected={value.tags.includes(tag)}
            onPress={() =>
              onChange({ ...value, tags: toggleItem(value.tags, tag) })
            }
          />
        ))}
      </ChipScroller>
    </>
  );
}
