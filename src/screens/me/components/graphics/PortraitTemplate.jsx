import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column, GradientFill, Row } from '../../../../components';
import { colors, fonts, radii } from '../../../../theme';
import { graphicPalettes } from '../../../../theme/graphicPalettes';
import { joinDetails } from '../../../../utils/text';
import {
  CANVAS,
  GraphicBrand,
  GraphicCircle,
  GraphicPhoto,
  GraphicText,
} from './GraphicParts';

const palette = graphicPalettes.portrait;
const HALO_DIAMETERS = [560, 440, 340];
const PULSE_PATH =
  'M-5 262H38l12-24 16 50 18-92 16 66H440l14-22 14 44 20-112 20 90H545';

/** A large photo on mint, with a pulse line that runs through it. */
export function PortraitTemplate({ person, eventName, dates, venueName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.template}>
      <GradientFill colors={palette.background} direction="vertical" />
      {HALO_DIAMETERS.map(diameter => (
        <GraphicCircle
          key={diameter}
          x={270}
          y={250}
          diameter={diameter}
          color={palette.halo}
        />
      ))}
      <Svg {...CANVAS} style={styles.pulse}>
        <Path
          d={PULSE_PATH}
          fill="none"
          stroke={palette.line}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.brand}>
        <GraphicBrand eventName={eventName} color={palette.ink} />
      </View>
      <GraphicPhoto person={person} size={252} tone={palette.initials} />
      <View style={styles.label}>
        <GraphicText size={25}>
          {t('me.shareGraphic.portraitLead', { context: person.role })}
        </GraphicText>
      </View>
      <Column fills gap="xs" style={styles.identity}>
        <GraphicText
          size={46}
          fittingLength={18}
          color={palette.ink}
          isCentered
        >
          {person.name}
        </GraphicText>
        <GraphicText
          size={22}
          fittingLength={40}
          fontFamily={fonts.semiBold}
          color={colors.body}
          isCentered
        >
          {joinDetails(person.title, person.company)}
        </GraphicText>
      </Column>
      <Row isSpread gap="xl" style={styles.footer}>
        <GraphicText size={22} style={styles.dates}>
          {dates}
        </GraphicText>
        <GraphicText
          size={22}
          fittingLength={20}
          fontFamily={fonts.medium}
          style={styles.venue}
        >
          {venueName}
        </GraphicText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  template: { flex: 1, alignItems: 'center' },
  pulse: { position: 'absolute' },
  brand: { height: 115, justifyContent: 'center', paddingHorizontal: 40 },
  label: {
    marginTop: -38,
    paddingHorizontal: 28,
    paddingVertical: 9,
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: colors.surface,
    backgroundColor: palette.ink,
  },
  identity: { justifyContent: 'center', paddingHorizontal: 36 },
  footer: {
    alignSelf: 'stretch',
    height: 92,
    paddingHorizontal: 40,
    backgroundColor: palette.ink,
  },
  dates: { flexShrink: 0 },
  venue: { textAlign: 'right' },
});
