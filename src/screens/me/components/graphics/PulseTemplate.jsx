import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, GradientFill, Logo, Row } from '../../../../components';
import { colors, fonts } from '../../../../theme';
import { graphicPalettes } from '../../../../theme/graphicPalettes';
import { joinDetails } from '../../../../utils/text';
import {
  GraphicBrand,
  GraphicCircle,
  GraphicHeadline,
  GraphicPhoto,
  GraphicText,
} from './GraphicParts';

const palette = graphicPalettes.pulse;

/** A large headline on deep green, with the logo as a watermark. */
export function PulseTemplate({ person, eventName, dates, venueName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.template}>
      <GradientFill colors={palette.background} direction="diagonal" />
      <GraphicCircle x={490} y={20} diameter={300} />
      <GraphicCircle x={-10} y={700} diameter={230} />
      <View style={styles.watermark}>
        <Logo size={520} />
      </View>
      <GraphicBrand eventName={eventName} />
      <GraphicHeadline
        size={92}
        lead={t('me.shareGraphic.pulseLead')}
        emphasis={t('me.shareGraphic.pulseEmphasis', { context: person.role })}
        emphasisColor={palette.emphasis}
      />
      <Column gap="xl">
        <Row gap="lg">
          <GraphicPhoto person={person} size={132} tone={palette.initials} />
          <Column fills gap="xs">
            <GraphicText size={33} fittingLength={16} numberOfLines={3}>
              {person.name}
            </GraphicText>
            <GraphicText size={21} fittingLength={42} fontFamily={fonts.medium}>
              {person.title}
            </GraphicText>
            <GraphicText
              size={21}
              fittingLength={28}
              fontFamily={fonts.bold}
              color={palette.emphasis}
            >
              {person.company}
            </GraphicText>
          </Column>
        </Row>
        <View style={styles.rule} />
        <GraphicText size={22} fittingLength={38} fontFamily={fonts.bold}>
          {joinDetails(dates, venueName)}
        </GraphicText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  template: { flex: 1, justifyContent: 'space-between', padding: 40 },
  watermark: { position: 'absolute', left: 120, top: 86, opacity: 0.08 },
  rule: { height: 2, backgroundColor: colors.onAccentTrack },
});
