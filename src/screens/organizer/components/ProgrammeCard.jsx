import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Icon, Row, Tag } from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';

export function ProgrammeCard({
  session,
  reservedCount = 0,
  clashes,
  onPress,
}) {
  const { t } = useTranslation();
  const { formatTime } = useEventTime();
  const { capacity } = session;
  const speakerNames = session.speakers.map(({ name }) => name).join(', ');
  const details = joinDetails(session.room, speakerNames);

  function listTags() {
    if (session.status === 'cancelled') {
      return [
        { label: t('organizer.programme.cancelled'), tone: tones.danger },
      ];
    }
    const clashKinds = new Set(
      clashes.map(clash => (clash.speaker ? 'speaker' : 'room')),
    );
    return [
      ...(capacity
        ? [
            {
              label: t('organizer.programme.seats', {
                reservedCount,
                capacity,
              }),
            },
          ]
        : []),
      ...[...clashKinds].map(kind => ({
        label: t(`organizer.programme.clash.${kind}`),
        icon: 'warning-outline',
        tone: tones.pending,
      })),
    ];
  }

  const tags = listTags();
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
