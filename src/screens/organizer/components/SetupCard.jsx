import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../components';
import { SetupProgress } from './SetupProgress';

const EDITOR_ROUTES = {
  programme: 'OrganizerSessionEditor',
  participants: 'OrganizerParticipantEditor',
};

function findOpenStep({ sessionCount, attendeeCount }) {
  if (sessionCount === 0) {
    return 'programme';
  }
  return attendeeCount === 0 ? 'participants' : null;
}

/** The next set-up step, until the event has a programme and attendees. */
export function SetupCard({ counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const step = findOpenStep(counts);
  return (
    step && (
      <SetupProgress step={step}>
        <Row>
          <Button
            variant="light"
            isCompact
            fills
            label={t('organizer.setup.importFile')}
            onPress={() => navigation.navigate('Import', { kind: step })}
          />
          <Button
            variant="translucent"
            isCompact
            fills
            label={t('organizer.setup.addByHand')}
            onPress={() => navigation.navigate(EDITOR_ROUTES[step])}
          />
        </Row>
      </SetupProgress>
    )
  );
}
