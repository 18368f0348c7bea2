import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row, Touchable } from '../../../components';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';
import { RATINGS } from '../ratings';

/** Pressing the selected rating clears it. */
export function RatingPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('leads.editor.rating')}>
      {Object.entries(RATINGS).map(([rating, { icon, tone }]) => {
        const isSelected = rating === value;
        const color = isSelected ? tone.color : colors.body;
        const label = t(`leads.ratings.${rating}`);
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[
              styles.option,
              isSelected && {
                borderColor: color,
                backgroundColor: tone.background,
              },
            ]}
            onPress={() => onChange(isSelected ? null : rating)}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={17}
              color={color}
            />
            <AppText variant="control" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
});
