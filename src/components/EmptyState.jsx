import { StyleSheet } from 'react-native';

import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** An icon, a headline, an explanation and at most one `action` (`Button` props). */
export function EmptyState({ icon, tone, title, body, action }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <AppText role="heading" variant="header" isCentered style={styles.title}>
        {title}
      </AppText>
      {Boolean(body) && (
        <AppText variant="secondary" isCentered>
          {body}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 32,
  },
  title: { marginTop: spacing.sm },
  action: {
    alignSelf: 'stretch',
    marginTop: spacing.md,
    borderRadius: radii.pill,
  },
});
