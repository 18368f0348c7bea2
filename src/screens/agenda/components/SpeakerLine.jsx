import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Avatar, Row } from '../../../components';
import { colors } from '../../../theme';

const MAX_AVATAR_COUNT = 3;

/** Returns "Name", or "Name and 2 more". */
export function formatSpeakers(speakers, t) {
  const [first, ...others] = speakers;
  return others.length > 0
    ? t('agenda.moreSpeakers', { name: first.name, count: others.length })
    : first?.name;
}

export function SpeakerLine({ speakers }) {
  const { t } = useTranslation();
  if (speakers.length === 0) {
    return null;
  }
  return (
    <Row>
      <Row style={styles.avatars}>
        {speakers.slice(0, MAX_AVATAR_COUNT).map((speaker, index) => (
          <Avatar
            key={speaker.id}
            person={speaker}
            size={28}
            style={[styles.avatar, index > 0 && styles.overlappingAvatar]}
          />
        ))}
      </Row>
      <AppText variant="secondary" color={colors.body} numberOfLines={2}>
        {formatSpeakers(speakers, t)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatars: { gap: 0 },
  avatar: { borderWidth: 1.5, borderColor: colors.surface },
  overlappingAvatar: { marginLeft: -5 },
});
