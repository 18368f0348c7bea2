import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Divider, Row } from './Layout';
import { Touchable } from './Touchable';

/** Rows in one card, with dividers between them and an optional `title` above. */
export function ListGroup({ title, children }) {
  return (
    <Column gap="sm">
      {Boolean(title) && (
        <AppText role="heading" variant="overline" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

/**
 * A settings-style row. `leading` replaces the icon tile, and `trailing` precedes the chevron.
 * The text `value` and the element `tag` wrap below the label when space is short.
 */
export function ListRow({
  icon,
  tone,
  leading,
  label,
  hint,
  value,
  tag,
  trailing,
  isDestructive,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      {leading}
      {icon && (
        <IconTile icon={icon} tone={isDestructive ? tones.danger : tone} />
      )}
      <Column fills>
        <Row isSpread wraps style={styles.heading}>
          <AppText
            variant="cardTitle"
            color={isDestructive && tones.danger.color}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="secondary">{value}</AppText>
          )}
          {tag}
        </Row>
        {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
      </Column>
      {trailing}
      {onPress && !isDestructive && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  card: { paddingVertical: 2, gap: 0 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  heading: { rowGap: 0 },
});
