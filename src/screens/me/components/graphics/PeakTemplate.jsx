import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Column, GradientFill } from '../../../../components';
import { colors, fonts } from '../../../../theme';
import { graphicPalettes } from '../../../../theme/graphicPalettes';
import { joinDetails } from '../../../../utils/text';
import {
  CANVAS,
  GraphicBrand,
  GraphicCircle,
  GraphicHeadline,
  GraphicPhoto,
  GraphicText,
} from './GraphicParts';

const palette = graphicPalettes.peak;
const SUN = { x: 388, y: 366 };
const PHOTO_SIZE = 190;
const HALO_DIAMETERS = [420, 330, 260];
const STARS = [
  [392, 52, 2],
  [452, 96, 3],
  [500, 40, 1.6],
  [496, 164, 2],
  [424, 140, 1.4],
  [24, 286, 1.6],
  [84, 300, 2.2],
  [214, 286, 1.6],
];
// From the farthest to the nearest, as in `palette.ridges`.
const RIDGE_PATHS = [
  'M0 410l46-34 30 20 72-84 62 78 28-16 78 96 72 8 70-16 44-46 38 20V675H0z',
  'M0 462l64-46 44 32 72-52 86 84 50-12 62 28 76-38 86 32V675H0z',
  'M0 498l92-26 78 24 60-14 110 36 96-14 104 20V675H0z',
];
const SNOW_PATH = 'M148 312l35 44-19-7-13 17-13-19-24 5z';

/** A mountain range at dawn, with the photo as the rising sun. */
export function PeakTemplate({ person, eventName, dates, venueName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.template}>
      <View style={styles.sky}>
        <GradientFill colors={palette.background} direction="vertical" />
      </View>
      {HALO_DIAMETERS.map(diameter => (
        <GraphicCircle key={diameter} {...SUN} diameter={diameter} />
      ))}
      <GraphicPhoto
        person={person}
        size={PHOTO_SIZE}
        tone={palette.initials}
        style={styles.photo}
      />
      <Svg {...CANVAS} style={styles.landscape}>
        {STARS.map(([cx, cy, r]) => (
          <Circle key={cx} cx={cx} cy={cy} r={r} fill={palette.detail} />
        ))}
        {RIDGE_PATHS.map((path, index) => (
          <Path key={path} d={path} fill={palette.ridges[index]} />
        ))}
        <Path d={SNOW_PATH} fill={colors.onAccent} opacity={0.85} />
      </Svg>
      <Column gap="sm">
        <GraphicBrand eventName={eventName} />
        <GraphicHeadline
          size={64}
          lead={t('me.shareGraphic.peakLead')}
          emphasis={t('me.shareGraphic.peakEmphasis')}
          emphasisColor={palette.emphasis}
        />
      </Column>
      <Column gap="xs">
        <GraphicText size={36} fittingLength={23}>
          {person.name}
        </GraphicText>
        <GraphicText
          size={20}
          fittingLength={44}
          fontFamily={fonts.medium}
          color={palette.detail}
        >
          {joinDetails(person.title, person.company)}
        </GraphicText>
        <GraphicText
          size={20}
          fittingLength={42}
          numberOfLines={1}
          fontFamily={fonts.bold}
          color={palette.emphasis}
        >
          {joinDetails(dates, venueName)}
        </GraphicText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  template: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 40,
    paddingVertical: 36,
  },
  sky: { position: 'absolute', top: 0, left: 0, right: 0, height: 490 },
  landscape: { position: 'absolute', top: 0, left: 0 },
  photo: {
    position: 'absolute',
    left: SUN.x,
    top: SUN.y,
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
  },
});
