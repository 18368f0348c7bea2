import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Tag } from '../../../components';
import { spacing, tones } from '../../../theme';

const STATUS_TONES = {
  suspended: tones.danger,
  noEmail: tones.pending,
  signedIn: tones.green,
  notSignedIn: tones.neutral,
};

function getStatus({ suspendedAt, email, onboardedAt }) {
  if (suspendedAt) {
    return 'suspended';
  }
  if (!email) {
    return 'noEmail';
  }
  return onboardedAt ? 'signedIn' : 'notSignedIn';
}

export function ParticipantTags({ participant }) {
  const { t } = useTranslation();
  const status = getStatus(participant);
  return (
    <Row wraps gap="xs" style={styles.tags}>
      <Tag label={t(`common.roles.${participant.role}`)} />
      <Tag
        tone={STATUS_TONES[status]}
        label={t(`organizer.participants.status.${status}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: spacing.xs },
});
