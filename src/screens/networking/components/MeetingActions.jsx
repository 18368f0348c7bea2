import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useUpdateMeeting } from '../../../hooks/useMeetings';
import { describeClashes } from './ClashNotice';

/** The buttons of an incoming, sent or accepted meeting. */
export function MeetingActions({ meeting, group, clashes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useFeedback();
  const { id: userId, name } = meeting.otherPerson;
  const cancelKey = group === 'sent' ? 'withdraw' : 'cancel';
  const update = useUpdateMeeting(({ status }) =>
    showToast(t(`networking.meetings.results.${status}`, { name })),
  );
  const pendingAction = update.isPending ? update.variables.action : null;

  async function confirmAndSend(action, textKey, dialogOverrides) {
    const isConfirmed = await requestConfirmation({
      title: t(`networking.meetings.${textKey}.title`),
      body: t(`networking.meetings.${textKey}.body`, { name }),
      confirmLabel: t(`networking.meetings.${textKey}.confirm`),
      cancelLabel: t('common.goBack'),
      isDestructive: action !== 'accept',
      ...dialogOverrides,
    });
    if (isConfirmed) {
      update.mutate({ meetingId: meeting.id, action });
    }
  }

  function acceptRequest() {
    if (clashes.length > 0) {
      confirmAndSend('accept', 'accept', { body: describeClashes(clashes) });
    } else {
      update.mutate({ meetingId: meeting.id, action: 'accept' });
    }
  }

  function getButtonProps(action, textKey) {
    return {
      fills: true,
      isCompact: true,
      label: t(`networking.meetings.${textKey}.label`),
      'aria-label': t(`networking.meetings.${textKey}.fullLabel`, { name }),
      isBusy: pendingAction === action,
      disabled: update.isPending && pendingAction !== action,
      onPress: () => confirmAndSend(action, textKey),
    };
  }

  if (group === 'incoming') {
    return (
      <Row>
        <Button variant="neutral" {...getButtonProps('decline', 'decline')} />
        <Button
          {...getButtonProps('accept', 'accept')}
          onPress={acceptRequest}
        />
      </Row>
    );
  }
  return (
    <Row>
      <Button variant="neutral" {...getButtonProps('cancel', cancelKey)} />
      <Button
        variant="secondary"
        fills
        isCompact
        label={t('networking.message')}
        onPress={() => navigation.navigate('Conversation', { userId })}
      />
    </Row>
  );
}
