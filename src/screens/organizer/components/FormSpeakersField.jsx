import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldFrame,
  IconButton,
  PersonCard,
} from '../../../components';
import { colors } from '../../../theme';
import { ParticipantPicker } from './ParticipantPicker';

/** Holds a list of people, in the order in which the agenda names them. */
export function FormSpeakersField({ control, name, label }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { field } = useController({ control, name });
  const speakers = field.value;

  return (
    <FieldFrame label={label}>
      {speakers.map(speaker => (
        <PersonCard
          key={speaker.id}
          person={speaker}
          avatarSize={40}
          trailing={
            <IconButton
              icon="close"
              color={colors.secondary}
              label={t('organizer.session.removeSpeaker', {
                name: speaker.name,
              })}
              onPress={() =>
                field.onChange(speakers.filter(({ id }) => id !== speaker.id))
              }
            />
          }
        />
      ))}
      <Button
        variant="secondary"
        isCompact
        icon="person-add-outline"
        label={t('organizer.session.addSpeaker')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ParticipantPicker
          canAddSpeaker
          title={t('organizer.session.addSpeaker')}
          excludedIds={speakers.map(speaker => speaker.id)}
          onSelect={person => field.onChange([...speakers, person])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
