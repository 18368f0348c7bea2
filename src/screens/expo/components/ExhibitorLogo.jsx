import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components';
import { resolveMediaUrl } from '../../../services/apiClient';
import { colors, getToneForName } from '../../../theme';

/** The whole logo on a rounded tile. An icon stands in when there is none. */
export function ExhibitorLogo({ exhibitor, size = 50 }) {
  const { name, logoUrl } = exhibitor;
  return (
    <View aria-hidden style={[styles.tile, { borderRadius: size * 0.3 }]}>
      {logoUrl ? (
        <Image
          source={resolveMediaUrl(logoUrl)}
          recyclingKey={logoUrl}
          contentFit="contain"
          style={{ width: size, height: size }}
        />
      ) : (
        <IconTile icon="storefront" tone={getToneForName(name)} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: colors.field },
});
