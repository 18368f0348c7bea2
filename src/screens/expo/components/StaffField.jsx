import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  FieldFrame,
  IconButton,
  ListGroup,
  ListRow,
} from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useExhibitors } from '../../../hooks/useExpo';
import { colors } from '../../../theme';
import { ParticipantPicker } from '../../organizer/components/ParticipantPicker';

/** The team of `exhibitorId`, held as people in the form value `staff`. */
export function StaffField({ control, exhibitorId }) {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { data: exhibitors = [] } = useExhibitors();
  const { field } = useController({ control, name: 'staff' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const staff = field.value;

  function addPerson(person) {
    const isOnOtherTeam = exhibitors.some(
      ({ id, staffIds }) => id !== exhibitorId && staffIds.includes(person.id),
    );
    if (isOnOtherTeam) {
      const details = { name: person.name };
      showError({ code: 'staff_of_other_exhibitor', details });
    } else {
      field.onChange([...staff, person]);
    }
  }

  return (
    <FieldFrame label={t('expo.detail.team')} hint={t('expo.form.teamHint')}>
      <ListGroup>
        {staff.map(person => (
          <ListRow
            key={person.id}
            leading={<Avatar person={person} size={40} />}
            label={person.name}
            hint={person.title}
            trailing={
              <IconButton
                icon="close-circle-outline"
                color={colors.secondary}
                label={t('expo.form.removePerson', { name: person.name })}
                onPress={() =>
                  field.onChange(staff.filter(({ id }) => id !== person.id))
                }
              />
            }
          />
        ))}
        <ListRow
          icon="person-add-outline"
          label={t('expo.form.addPerson')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <ParticipantPicker
          title={t('expo.form.addPerson')}
          excludedIds={staff.map(person => person.id)}
          onSelect={addPerson}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
