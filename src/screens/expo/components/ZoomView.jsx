import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { IconButton, Row } from '../../../components';
import { spacing } from '../../../theme';
import {
  clampTransform,
  fitContent,
  MIN_SCALE,
  zoomTransform,
} from '../../../utils/zoom';

const BUTTON_ZOOM_FACTOR = 1.6;

/**
 * Fits `children`, which have `aspectRatio`, and lets the user pinch and drag them.
 * It pans to `focusPoint` (`{x, y}`, as fractions of their size) whenever that changes.
 * `controls` share a row with the zoom buttons.
 */
export function ZoomView({ aspectRatio, focusPoint, controls, children }) {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const sizes = useMemo(
    () => ({ viewport, content: fitContent(viewport, aspectRatio) }),
    [viewport, aspectRatio],
  );
  const transform = useSharedValue({ scale: MIN_SCALE, x: 0, y: 0 });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: transform.value.x },
      { translateY: transform.value.y },
      { scale: transform.value.scale },
    ],
  }));

  const pinch = Gesture.Pinch().onChange(event => {
    const focus = {
      x: event.focalX - viewport.width / 2,
      y: event.focalY - viewport.height / 2,
    };
    const zoomed = zoomTransform(transform.value, event.scaleChange, focus);
    transform.value = clampTransform(zoomed, sizes);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.value;
      const moved = { scale, x: x + changeX, y: y + changeY };
      transform.value = clampTransform(moved, sizes);
    });

  function zoomBy(factor) {
    const zoomed = zoomTransform(transform.value, factor, { x: 0, y: 0 });
    transform.value = withTiming(clampTransform(zoomed, sizes));
  }

  useEffect(() => {
    if (focusPoint) {
      const { scale } = transform.value;
      const x = (0.5 - focusPoint.x) * sizes.content.width * scale;
      const y = (0.5 - focusPoint.y) * sizes.content.height * scale;
      transform.value = withTiming(clampTransform({ scale, x, y }, sizes));
    }
  }, [focusPoint, sizes, transform]);

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View
          collapsable={false}
          style={[styles.viewport, { aspectRatio: Math.max(aspectRatio, 1) }]}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[sizes.content, animatedStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row>
        <View style={styles.controls}>{controls}</View>
        <IconButton
          isOutlined
          icon="remove"
          label={t('expo.map.zoomOut')}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          isOutlined
          icon="add"
          label={t('expo.map.zoomIn')}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  controls: { flex: 1, alignItems: 'flex-start' },
});
