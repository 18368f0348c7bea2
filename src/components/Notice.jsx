import { StyleSheet } from 'react-native';

import { radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

/** An inline message, with an optional `action` (`{label, onPress}`) below it. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = tones.pending,
  action,
}) {
  return (
    <Row style={[styles.notice, { backgroundColor: tone.background }]}>
      <Icon name={icon} size={19} color={tone.color} />
      <Column fills gap="xs">
        <AppText variant="secondary" color={tone.color}>
          {message}
        </AppText>
        {action && (
          <Touchable hitSlop={spacing.card} onPress={action.onPress}>
            <AppText
              variant="secondaryStrong"
              color={tone.color}
              style={styles.action}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.control,
  },
  action: { textDecorationLine: 'underline' },
});
