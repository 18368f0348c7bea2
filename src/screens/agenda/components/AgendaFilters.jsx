import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller, FilterChip } from '../../../components';
import { listDistinct } from '../../../utils/collections';

export function AgendaFilters({ sessions, filters, onChange }) {
  const { t } = useTranslation();
  const listOptions = fieldName =>
    listDistinct(
      sessions
        .filter(session => session.type !== 'break')
        .map(session => session[fieldName]),
    ).map(value => ({ value, label: value }));

  return (
    <ChipScroller>
      <Chip
        label={t('agenda.mySchedule')}
        icon={filters.isMineOnly ? 'star' : 'star-outline'}
        isSelected={filters.isMineOnly}
        onPress={() =>
          onChange({ ...filters, isMineOnly: !filters.isMineOnly })
        }
      />
      <FilterChip
        label={t('agenda.stage')}
        options={listOptions('room')}
        value={filters.room}
        onChange={room => onChange({ ...filters, room })}
      />
      <FilterChip
        label={t('agenda.track')}
        options={listOptions('track')}
        value={filters.track}
        onChange={track => onChange({ ...filters, track })}
      />
    </ChipScroller>
  );
}
