import { StyleSheet, View } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { Icon } from './Icon';

export function IconTile({ icon, tone, size = 40, isRound }) {
  const accent = useAccent();
  const { color, background } = tone ?? accent.tone;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * (isRound ? 0.5 : 0.3),
          backgroundColor: background,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
