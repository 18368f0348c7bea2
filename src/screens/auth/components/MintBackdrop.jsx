import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../../components';
import { mintMesh, radii } from '../../../theme';

export function MintBackdrop() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <GradientFill colors={mintMesh.base} direction="diagonal" />
      <View style={[styles.circle, styles.lowerCircle]}>
        <GradientFill colors={mintMesh.lowerCircle} direction="vertical" />
      </View>
      <View style={[styles.circle, styles.upperCircle]}>
        <GradientFill colors={mintMesh.upperCircle} direction="vertical" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    width: '160%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  upperCircle: { top: '1%', left: '-56%' },
  lowerCircle: { top: '50%', left: '8%' },
});
