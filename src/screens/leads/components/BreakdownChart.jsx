import { StyleSheet } from 'react-native';

import { AppText, Card, ProgressBar, Row } from '../../../components';
import { colors } from '../../../theme';

/** Horizontal bars for `groups` (`{name, leadCount, color?}`), scaled to the largest. */
export function BreakdownChart({ title, detail, groups, hasLongNames }) {
  const peakCount = Math.max(1, ...groups.map(group => group.leadCount));
  return (
    <Card>
      <Row isSpread wraps>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </Row>
      {groups.map(({ name, leadCount, color }, index) => (
        <Row key={index} accessible>
          <AppText
            variant="bodySmall"
            color={colors.text}
            style={hasLongNames ? styles.longName : styles.shortName}
          >
            {name}
          </AppText>
          <ProgressBar
            fraction={leadCount / peakCount}
            color={color}
            height={8}
            style={styles.bar}
          />
          <AppText variant="control" style={styles.count}>
            {leadCount}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  shortName: { width: '28%' },
  longName: { width: '42%' },
  bar: { flex: 1 },
  count: { minWidth: 36, textAlign: 'right' },
});
