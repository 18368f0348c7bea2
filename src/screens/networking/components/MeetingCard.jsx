import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  IconLabel,
  PersonRow,
  Row,
  Tag,
  Touchable,
} from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { colors, radii, spacing, tones } from '../../../theme';
import { findClashes } from '../../../utils/dayPlan';
import { ClashNotice } from './ClashNotice';
import { MeetingActions } from './MeetingActions';

const STATUS_TONES = { pending: tones.pending, accepted: tones.green };

function getDisplayedStatus(meeting, group) {
  if (group !== 'past') {
    return meeting.status;
  }
  // A pending request is past once it has started, before the server says so.
  return (
    { pending: 'declined', accepted: 'met' }[meeting.status] ?? meeting.status
  );
}

/** `group` comes from `getMeetingGroup`, and `plan` is the user's day plan. */
export function MeetingCard({ meeting, group, plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInterval } = useEventTime();
  const { otherPerson } = meeting;
  const status = getDisplayedStatus(meeting, group);
  const clashes = findClashes(plan, meeting);

  return (
    <Card gap="md">
      <Touchable
        onPress={() =>
          navigation.navigate('Profile', { userId: otherPerson.id })
        }
      >
        <PersonRow
          person={otherPerson}
          avatarSize={44}
          trailing={
            <Tag
              label={t(`networking.meetings.statuses.${status}`)}
              tone={STATUS_TONES[status] ?? tones.neutral}
            />
          }
        />
      </Touchable>
      <Column gap="sm" style={styles.details}>
        <Row wraps style={styles.facts}>
          <IconLabel
            variant="secondaryStrong"
            icon="time-outline"
            label={formatInterval(meeting)}
          />
          <IconLabel
            variant="secondaryStrong"
            icon="location-outline"
            label={meeting.place}
          />
        </Row>
        {Boolean(meeting.note) && (
          <AppText variant="bodySmall">{meeting.note}</AppText>
        )}
      </Column>
      {group !== 'past' && (
        <>
          <ClashNotice clashes={clashes} />
          <MeetingActions meeting={meeting} group={group} clashes={clashes} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  facts: { columnGap: spacing.gutter },
});
