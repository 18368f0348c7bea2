import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, PersonRow, QueryView } from '../../../components';
import { useParticipantSearch } from '../../../hooks/useParticipants';
import { joinDetails } from '../../../utils/text';
import { ParticipantSearchField } from './ParticipantSearchField';
import { SearchResults, SearchSheet } from './SearchSheet';

function renderPerson(person) {
  const subtitle = joinDetails(person.company, person.email);
  return <PersonRow person={person} avatarSize={40} subtitle={subtitle} />;
}

/** A sheet that searches all participants, passes one to `onSelect` and then closes. */
export function ParticipantPicker({
  title,
  excludedIds = [],
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useParticipantSearch(searchText);

  return (
    <SearchSheet
      title={title}
      searchField={
        <ParticipantSearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {participants => (
          <SearchResults
            items={participants.filter(({ id }) => !excludedIds.includes(id))}
            renderItem={renderPerson}
            emptyText={t('organizer.picker.noResults')}
            overflowText={t('organizer.picker.more')}
            onSelect={person => {
              onClose();
              onSelect(person);
            }}
          />
        )}
      </QueryView>
    </SearchSheet>
  );
}
