import { StyleSheet } from 'react-native';

import { Row, Skeleton, SkeletonBlock } from '../../../components';
import { radii } from '../../../theme';

const BUBBLES = [
  { width: '68%', height: 64 },
  { width: '45%', height: 42 },
  { width: '62%', height: 64, isOwn: true },
  { width: '55%', height: 42 },
  { width: '38%', height: 42, isOwn: true },
];

export function ThreadSkeleton() {
  return (
    <Skeleton>
      {BUBBLES.map(({ isOwn, ...size }) => (
        <Row key={size.width} style={isOwn && styles.own}>
          {!isOwn && <SkeletonBlock width={30} height={30} />}
          <SkeletonBlock radius={radii.card} {...size} />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  own: { justifyContent: 'flex-end' },
});
