import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, SearchField } from '../../../components';
import { searchTimeZones } from '../../../utils/eventForm';
import { PickerField } from './PickerField';
import { SearchResults, SearchSheet } from './SearchSheet';

const formatZoneName = name => name.replace(/_/g, ' ');

export function FormTimeZoneField({ control, name, label, hint }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('common.required') },
  });
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        icon="globe-outline"
        text={formatZoneName(field.value)}
        placeholder={t('organizer.choose')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSheet
          title={label}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TimeZoneSheet({ title, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const zones = searchTimeZones(searchText).map(id => ({ id }));
  return (
    <SearchSheet
      title={title}
      searchField={
        <SearchField
          autoFocus
          placeholder={t('organizer.event.searchZones')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      onClose={onClose}
    >
      <SearchResults
        items={zones}
        renderItem={zone => <AppText>{formatZoneName(zone.id)}</AppText>}
        emptyText={t('organizer.event.noZones')}
        overflowText={t('organizer.event.moreZones')}
        onSelect={zone => {
          onClose();
          onSelect(zone.id);
        }}
      />
    </SearchSheet>
  );
}
