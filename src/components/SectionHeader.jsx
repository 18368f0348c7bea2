import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Layout';

/** A heading with either a quiet `detail` or an `action` (`{label, onPress}`) at its right. */
export function SectionHeader({ title, detail, action }) {
  return (
    <Row isSpread style={styles.header}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {Boolean(detail) && <AppText variant="secondary">{detail}</AppText>}
      {action && (
        <Button variant="text" isCompact style={styles.action} {...action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  action: { marginVertical: -11, marginRight: -spacing.xs },
});
