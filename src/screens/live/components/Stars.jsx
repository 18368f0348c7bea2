import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Touchable } from '../../../components';
import { colors, MIN_TOUCH_SIZE } from '../../../theme';

export const STAR_VALUES = [1, 2, 3, 4, 5];

function getIconName(stars, value) {
  const fill = value - stars + 1;
  if (fill >= 0.75) {
    return 'star';
  }
  return fill >= 0.25 ? 'star-half' : 'star-outline';
}

/** Five read-only stars, filled up to `value`. Without a value they are grey. */
export function Stars({ value = 0, size = 22, color = colors.star }) {
  const { t } = useTranslation();
  return (
    <Row
      role="img"
      accessible={value > 0}
      aria-hidden={!value}
      aria-label={t('live.ratings.stars', { count: value })}
      style={styles.stars}
    >
      {STAR_VALUES.map(stars => (
        <Icon
          key={stars}
          name={getIconName(stars, value)}
          size={size}
          color={value ? color : colors.inactive}
        />
      ))}
    </Row>
  );
}

export function StarInput({ value = 0, size, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" style={styles.input}>
      {STAR_VALUES.map(stars => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={t('live.ratings.stars', { count: stars })}
          style={styles.button}
          onPress={() => onChange(stars)}
        >
          <Icon
            name={getIconName(stars, value)}
            size={size}
            color={colors.star}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 3 },
  input: { justifyContent: 'center' },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
