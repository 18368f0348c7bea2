import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListSkeleton,
  PersonRow,
  QueryView,
} from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import {
  useParticipantSearch,
  useSaveParticipant,
} from '../../../hooks/useParticipants';
import { joinDetails } from '../../../utils/text';
import { ParticipantSearchField } from './ParticipantSearchField';
import { SearchResults, SearchSheet } from './SearchSheet';

function renderPerson(person) {
  const subtitle = joinDetails(person.company, person.email);
  return <PersonRow person={person} avatarSize={40} subtitle={subtitle} />;
}

/**
 * A sheet that searches all participants, passes one to `onSelect` and then closes.
 * With `canAddSpeaker`, a name without a match can be registered as a speaker.
 */
export function ParticipantPicker({
  title,
  excludedIds = [],
  canAddSpeaker,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useParticipantSearch(searchText);
  const name = searchText.trim();
  const isNewSpeaker =
    canAddSpeaker && query.data?.length === 0 && /^[^@]+$/.test(name);

  function selectPerson(person) {
    onClose();
    onSelect(person);
  }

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
            emptyText={t(
              `organizer.picker.${isNewSpeaker ? 'noSpeakers' : 'noResults'}`,
            )}
            overflowText={t('organizer.picker.more')}
            onSelect={selectPerson}
          />
        )}
      </QueryView>
      {isNewSpeaker && <AddSpeakerButton name={name} onAdded={selectPerson} />}
    </SearchSheet>
  );
}

function AddSpeakerButton({ name, onAdded }) {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { mutate, isPending } = useSaveParticipant();
  return (
    <Button
      variant="secondary"
      icon="person-add-outline"
      label={t('organizer.picker.addByName', { name })}
      isBusy={isPending}
      onPress={() =>
        mutate(
          { name, role: 'speaker' },
          {
            onSuccess: person => onAdded(person),
            onError: error => showError(error),
          },
        )
      }
    />
  );
}
