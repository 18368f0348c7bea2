/**
 * Geometry for zooming content inside a viewport. A transform is `{scale, x, y}`;
 * all points are measured from the viewport's centre. Gestures call these on the UI thread.
 */

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;

function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Limits `transform` so that no edge of `content` moves inside `viewport` (`{width, height}`). */
export function clampTransform({ scale, x, y }, { content, viewport }) {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return {
    scale,
    x: clampValue(x, -maxX, maxX),
    y: clampValue(y, -maxY, maxY),
  };
}

/** Scales `transform` by `factor`, keeping whatever is under `focus` in place. */
export function zoomTransform(transform, factor, focus) {
  'worklet';
  const scale = clampValue(transform.scale * factor, MIN_SCALE, MAX_SCALE);
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focus.x + (transform.x - focus.x) * ratio,
    y: focus.y + (transform.y - focus.y) * ratio,
  };
}

/** Returns the largest size with `aspectRatio` that fits in `viewport`. */
export function fitContent(viewport, aspectRatio) {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
