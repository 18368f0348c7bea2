import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import mapImage from '../../../assets/hallMap/image.png';
import layout from '../../../assets/hallMap/layout.json';
import { Touchable } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { normalizeStand } from '../../../utils/expo';

// To change the map, replace image.png. layout.json holds the image's size and, optionally, the
// box of each stand in pixels, which makes that stand selectable.
export const MAP_ASPECT_RATIO = layout.width / layout.height;

const STAND_BOXES = new Map(
  Object.entries(layout.stands).map(([stand, box]) => [
    normalizeStand(stand),
    {
      left: box.x / layout.width,
      top: box.y / layout.height,
      width: box.width / layout.width,
      height: box.height / layout.height,
    },
  ]),
);

/** Returns the centre of `stand` as fractions of the map's size, or null if it is not marked. */
export function findStandCentre(stand) {
  const box = STAND_BOXES.get(normalizeStand(stand));
  return box
    ? { x: box.left + box.width / 2, y: box.top + box.height / 2 }
    : null;
}

function getBoxStyle(box) {
  return Object.fromEntries(
    Object.entries(box).map(([name, fraction]) => [name, `${fraction * 100}%`]),
  );
}

/** The map at its parent's width, with `selectedStand` outlined. `onSelectStand` enables taps. */
export function HallMapImage({ selectedStand = '', onSelectStand }) {
  const { t } = useTranslation();
  const accent = useAccent();
  const selectedBox = STAND_BOXES.get(normalizeStand(selectedStand));
  return (
    <View style={styles.map}>
      <Image
        source={mapImage}
        accessibilityLabel={t('expo.map.imageLabel')}
        contentFit="fill"
        // Keeps the full resolution for zooming.
        allowDownscaling={!onSelectStand}
        style={StyleSheet.absoluteFill}
      />
      {selectedBox && (
        <View
          testID="selected-stand"
          style={[
            styles.outline,
            getBoxStyle(selectedBox),
            { borderColor: accent.color },
          ]}
        />
      )}
      {onSelectStand &&
        [...STAND_BOXES].map(([stand, box]) => (
          <Touchable
            key={stand}
            aria-label={t('expo.stand', { stand })}
            style={[styles.stand, getBoxStyle(box)]}
            onPress={() => onSelectStand(stand)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: MAP_ASPECT_RATIO },
  stand: { position: 'absolute' },
  outline: { position: 'absolute', borderWidth: 3, borderRadius: 7 },
});
