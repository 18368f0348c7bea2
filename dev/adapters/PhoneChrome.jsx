import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppText, Icon, Row } from '../../src/components';
import { useNow } from '../../src/hooks/useNow';
import { colors } from '../../src/theme';

const INSETS = { top: 47, right: 0, bottom: 24, left: 0 };
const timeFormat = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: 'Europe/Berlin',
});

/** Provides the insets of a phone with a notch, and draws its home bar. */
export function SafeAreaProvider({ children }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {children}
      <View style={styles.homeBar} />
    </SafeAreaInsetsContext>
  );
}

export function StatusBar({ barStyle }) {
  const now = useNow();
  const color = barStyle === 'light-content' ? colors.onAccent : colors.text;
  return (
    <Row aria-hidden isSpread style={styles.statusBar}>
      <AppText variant="cardTitle" color={color}>
        {timeFormat.format(now)}
      </AppText>
      <Row gap="xs">
        <Icon name="cellular" size={16} color={color} />
        <Icon name="wifi" size={16} color={color} />
        <Icon name="battery-full" size={22} color={color} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: INSETS.top,
    paddingHorizontal: 28,
    pointerEvents: 'none',
  },
  homeBar: {
    position: 'absolute',
    bottom: 7,
    alignSelf: 'center',
    width: 130,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
