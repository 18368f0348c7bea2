import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { spacing } from '../../../theme';

export function AgendaSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map(index => (
        <Row key={index} style={styles.row}>
          <Column gap="sm" style={styles.rail}>
            <SkeletonBlock width={40} />
            <SkeletonBlock width={30} />
          </Column>
          <Card gap="md" style={styles.card}>
            <SkeletonBlock width={84} height={20} />
            <SkeletonBlock width="90%" height={16} />
            <Row>
              <SkeletonBlock width={26} height={26} />
              <SkeletonBlock width="50%" />
            </Row>
            <SkeletonBlock width="70%" />
          </Card>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  rail: { width: 44, paddingTop: spacing.md },
  card: { flex: 1 },
});
