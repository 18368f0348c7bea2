import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Touchable } from '../../../components';
import { accents, colors, radii, shadows } from '../../../theme';
import { Graphic, TEMPLATE_IDS } from './graphics/Graphic';

const THUMBNAIL_WIDTH = 68;

export function TemplatePicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" gap="xs" style={styles.picker}>
      {TEMPLATE_IDS.map(templateId => (
        <Touchable
          key={templateId}
          role="radio"
          aria-label={t(`me.shareGraphic.templates.${templateId}`)}
          aria-checked={templateId === value}
          style={[styles.option, templateId === value && styles.selected]}
          onPress={() => onChange(templateId)}
        >
          <View aria-hidden style={styles.thumbnail}>
            <Graphic templateId={templateId} width={THUMBNAIL_WIDTH} />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { justifyContent: 'center' },
  option: {
    padding: 3,
    borderRadius: radii.control + 5,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: accents.participant.color },
  thumbnail: {
    borderRadius: radii.control,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
});
