import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Icon, Row, Tag } from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { i18n } from '../../../i18n';
import { tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';

/** Returns the props of each `Tag`: the cancellation, or else the seats and the kinds of clash. */
function listTags({ status, capacity }, reservedCount, clashes) {
  if (status === 'cancelled') {
    return [
      { label: i18n.t('organizer.programme.cancelled'), tone: tones.danger },
    ];
  }
  const clashKinds = new Set(
    clashes.map(clash => (clash.speaker ? 'speaker' : 'room')),
  );
  const clashTags = [...clashKinds].map(kind => ({
    label: i18n.t(`organizer.programme.clash.${kind}`),
    icon: 'warning-outline',
    tone: tones.pending,
  }));
  const seatTag = {
    label: i18n.t('organizer.programme.seats', { reservedCount, capacity }),
  };
  return capacity ? [seatTag, ...clashTags] : clashTags;
}

export function ProgrammeCard({
  session,
  reservedCount = 0,
  clashes,
  onPress,
}) {
  const { formatTime } = useEventTime();
  const speakerNames = session.speakers.map(({ name }) => name).join(', ');
  const details = joinDetails(session.room, speakerNames);
  const tags = listTags(session, reservedCount, clashes);

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Column style={styles.times}>
          <AppText variant="cardTitle">{formatTime(session.start)}</AppText>
          <AppText variant="secondary">{formatTime(session.end)}</AppText>
        </Column>
        <Column fills gap="xs">
          <AppText variant="cardTitle" numberOfLines={3}>
            {session.title}
          </AppText>
          {Boolean(details) && (
            <AppText variant="secondary" numberOfLines={2}>
              {details}
            </AppText>
          )}
          {tags.length > 0 && (
            <Row wraps gap="xs">
              {tags.map(tag => (
                <Tag key={tag.label} {...tag} />
              ))}
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { minWidth: 44, alignSelf: 'flex-start' },
});
