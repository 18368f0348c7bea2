import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** A small icon and its text, such as a room or a time. Renders nothing without `label`. */
export function IconLabel({ icon, label, color, variant = 'secondary' }) {
  if (!label) {
    return null;
  }
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
});
