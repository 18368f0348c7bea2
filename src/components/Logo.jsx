import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../theme';
import { GradientFill } from './GradientFill';

export function Logo({ size = 48, color = colors.onAccent }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M4 31h8l4-8 5 12 9-24 7 20h7"
          fill="none"
          stroke={color}
          strokeWidth={3.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={39} cy={12} r={2.8} fill={color} />
      </Svg>
    </View>
  );
}

/** The logo on the accent gradient, as on the app icon. */
export function LogoTile({ size = 76, isRound }) {
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius }]}>
      <GradientFill direction="diagonal" />
      <Logo size={size * 0.64} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
