import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import { useOpenMeetings } from '../../../hooks/useMeetings';

/**
 * Message and Request meeting, each disabled if `person` has the matching refusal.
 * While a request between the two is pending, the second button opens it instead.
 */
export function ContactButtons({ person, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingRequest = useOpenMeetings().find(
    meeting =>
      meeting.otherPerson.id === person.id && meeting.status === 'pending',
  );
  const params = { userId: person.id };

  return (
    <Row style={styles.row}>
      <Button
        variant="secondary"
        label={t('networking.message')}
        isCompact={isCompact}
        disabled={Boolean(person.messageRefusal)}
        style={styles.messageButton}
        onPress={() => navigation.navigate('Conversation', params)}
      />
      {pendingRequest ? (
        <Button
          variant={pendingRequest.isIncoming ? 'primary' : 'secondary'}
          icon={pendingRequest.isIncoming ? undefined : 'checkmark'}
          label={t(`networking.pendingRequest.${pendingRequest.group}`)}
          isCompact={isCompact}
          style={styles.meetingButton}
          onPress={() => navigation.navigate('MyMeetings')}
        />
      ) : (
        <Button
          label={t('networking.request.title')}
          isCompact={isCompact}
          disabled={Boolean(person.meetingRefusal)}
          style={styles.meetingButton}
          onPress={() => navigation.navigate('MeetingRequest', params)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  messageButton: { flex: 3 },
  meetingButton: { flex: 4 },
});
