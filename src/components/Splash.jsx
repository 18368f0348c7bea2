import { StyleSheet, View } from 'react-native';

import { accents } from '../theme';
import { Logo } from './Logo';

/** Continues the native launch screen while stored data is read. */
export function Splash() {
  return (
    <View style={styles.splash}>
      <Logo size={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: accents.participant.color,
  },
});
