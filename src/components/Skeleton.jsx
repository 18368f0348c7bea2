import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

/** Pulses its `SkeletonBlock` descendants, and is announced as loading. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height = 12, radius = radii.pill }) {
  return (
    <View style={[styles.block, { width, height, borderRadius: radius }]} />
  );
}

/** Cards with an avatar and two lines: the shape of most lists. */
export function ListSkeleton({ rowCount = 5 }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_item, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={50} height={50} />
            <Column fills gap="sm">
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="85%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

/** Cards with lines of text. */
export function TextListSkeleton({ rowCount = 4 }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_item, index) => (
        <TextCardPlaceholder key={index} />
      ))}
    </Skeleton>
  );
}

/** A hero card of `heroHeight` above two cards of text. */
export function DetailSkeleton({ heroHeight = 160 }) {
  return (
    <Skeleton>
      <SkeletonBlock height={heroHeight} radius={radii.hero} />
      <TextCardPlaceholder />
      <TextCardPlaceholder />
    </Skeleton>
  );
}

/** Labelled fields. */
export function FormSkeleton({ fieldCount = 4 }) {
  return (
    <Skeleton>
      {Array.from({ length: fieldCount }, (_item, index) => (
        <Column key={index} gap="sm" style={styles.field}>
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={50} radius={radii.control} />
        </Column>
      ))}
    </Skeleton>
  );
}

function TextCardPlaceholder() {
  return (
    <Card gap="md">
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock width="100%" />
      <SkeletonBlock width="70%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  field: { marginTop: spacing.xs },
  block: { backgroundColor: colors.controlBorder },
});
