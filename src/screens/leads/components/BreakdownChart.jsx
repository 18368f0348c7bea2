import { StyleSheet } from 'react-native';

import { AppText, Card, Column, ProgressBar, Row } from '../../../components';
import { colors } from '../../../theme';

/**
 * Horizontal bars for `groups` (`{name, leadCount, color?}`), scaled to the largest.
 * `hasLongNames` puts each name above its bar.
 */
export function BreakdownChart({ title, detail, groups, hasLongNames }) {
  const peakCount = Math.max(1, ...groups.map(group => group.leadCount));
  const GroupRow = hasLongNames ? StackedRow : InlineRow;
  return (
    <Card>
      <Row isSpread wraps>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </Row>
      {groups.map((group, index) => (
        <GroupRow
          key={index}
          {...group}
          fraction={group.leadCount / peakCount}
        />
      ))}
    </Card>
  );
}

function InlineRow({ name, leadCount, color, fraction }) {
  return (
    <Row accessible>
      <AppText variant="bodySmall" color={colors.text} style={styles.name}>
        {name}
      </AppText>
      <ProgressBar
        fraction={fraction}
        color={color}
        height={8}
        style={styles.bar}
      />
      <AppText variant="control" style={styles.count}>
        {leadCount}
      </AppText>
    </Row>
  );
}

function StackedRow({ name, leadCount, color, fraction }) {
  return (
    <Column accessible gap="xs">
      <Row isSpread>
        <AppText variant="bodySmall" color={colors.text}>
          {name}
        </AppText>
        <AppText variant="control" style={styles.count}>
          {leadCount}
        </AppText>
      </Row>
      <ProgressBar fraction={fraction} color={color} height={8} />
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { width: '32%' },
  bar: { flex: 1 },
  count: { minWidth: 36, flexShrink: 0, textAlign: 'right' },
});
