import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { resolveMediaUrl } from '../services/apiClient';
import { fonts, getToneForName } from '../theme';
import { getInitials } from '../utils/text';
import { AppText } from './AppText';

/** `person`'s photo over their initials, which show while it loads and when there is none. */
export function Avatar({ person, size = 50, tone, style }) {
  const { color, background } = tone ?? getToneForName(person.name);
  return (
    <View
      aria-hidden
      testID="avatar"
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: background,
        },
        style,
      ]}
    >
      <AppText
        allowFontScaling={false}
        color={color}
        style={[
          styles.initials,
          { fontSize: size * 0.36, lineHeight: size * 0.5 },
        ]}
      >
        {getInitials(person.name)}
      </AppText>
      {Boolean(person.photoUrl) && (
        <Image
          source={resolveMediaUrl(person.photoUrl)}
          recyclingKey={person.photoUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initials: { fontFamily: fonts.extraBold },
});
