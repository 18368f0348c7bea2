import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  BottomSheet,
  Column,
  ListSkeleton,
  PersonRow,
  QueryView,
  Touchable,
} from '../../../components';
import { useParticipantSearch } from '../../../hooks/useParticipants';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { ParticipantSearchField } from './ParticipantSearchField';

const MAX_ROW_COUNT = 20;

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

  function renderResults(participants) {
    const people = participants.filter(({ id }) => !excludedIds.includes(id));
    return (
      <>
        {people.slice(0, MAX_ROW_COUNT).map(person => (
          <Touchable
            key={person.id}
            style={styles.row}
            onPress={() => {
              onClose();
              onSelect(person);
            }}
          >
            <PersonRow
              person={person}
              avatarSize={40}
              subtitle={joinDetails(person.company, person.email)}
            />
          </Touchable>
        ))}
        {people.length === 0 && <Hint text={t('organizer.picker.noResults')} />}
        {people.length > MAX_ROW_COUNT && (
          <Hint text={t('organizer.picker.more')} />
        )}
      </>
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ParticipantSearchField value={searchText} onChangeText={setSearchText} />
      <Column style={styles.results}>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
          {renderResults}
        </QueryView>
      </Column>
    </BottomSheet>
  );
}

function Hint({ text }) {
  return (
    <AppText variant="secondary" isCentered style={styles.row}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Taller than any phone's sheet, so the search field stays in place while results change.
  results: { minHeight: 720 },
  row: { paddingVertical: spacing.sm },
});
