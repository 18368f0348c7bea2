import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Logo, Row } from '../../../../components';
import { colors, fonts, radii } from '../../../../theme';

/** The coordinate space of every template: half of the exported pixels. */
export const CANVAS = { width: 540, height: 675 };

const MIN_FONT_SCALE = 0.62;

/**
 * Text that ignores the phone's text size. Past `fittingLength` characters it
 * shrinks, and then wraps to `numberOfLines`.
 */
export function GraphicText({
  size,
  fontFamily = fonts.extraBold,
  color = colors.onAccent,
  fittingLength = Infinity,
  numberOfLines = 2,
  style,
  children,
  ...textProps
}) {
  const scale = Math.min(1, fittingLength / children.length);
  const fontSize = size * Math.max(MIN_FONT_SCALE, scale);
  return children ? (
    <AppText
      allowFontScaling={false}
      color={color}
      numberOfLines={numberOfLines}
      style={[{ fontFamily, fontSize, lineHeight: fontSize * 1.3 }, style]}
      {...textProps}
    >
      {children}
    </AppText>
  ) : null;
}

/** Two lines in display type, the second in `emphasisColor`. */
export function GraphicHeadline({ lead, emphasis, emphasisColor, size }) {
  const lineStyle = { letterSpacing: -size * 0.035 };
  return (
    <View>
      <GraphicText size={size} style={lineStyle}>
        {lead}
      </GraphicText>
      <GraphicText
        size={size}
        color={emphasisColor}
        style={[lineStyle, { marginTop: -size * 0.3 }]}
      >
        {emphasis}
      </GraphicText>
    </View>
  );
}

export function GraphicBrand({ eventName, color }) {
  return (
    <Row gap="md">
      <Logo size={44} color={color} />
      <GraphicText size={25} fittingLength={28} color={color}>
        {eventName}
      </GraphicText>
    </Row>
  );
}

export function GraphicPhoto({ person, size, tone, style }) {
  return (
    <View style={[styles.photo, { padding: size * 0.035 }, style]}>
      <Avatar person={person} size={size} tone={tone} />
    </View>
  );
}

/** A disc of `diameter` around the canvas point (`x`, `y`). */
export function GraphicCircle({ x, y, diameter, color = colors.onAccentGlow }) {
  return (
    <View
      style={[
        styles.circle,
        {
          left: x - diameter / 2,
          top: y - diameter / 2,
          width: diameter,
          height: diameter,
          backgroundColor: color,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.pill, backgroundColor: colors.surface },
  circle: { position: 'absolute', borderRadius: radii.pill },
});
