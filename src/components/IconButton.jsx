import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccent } from '../contexts/AccentContext';
import { colors, MIN_TOUCH_SIZE, radii } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `isOutlined` draws the white circle used in tab headers. */
export function IconButton({
  icon,
  label,
  color,
  isOutlined,
  badgeCount,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <Touchable
      aria-label={
        badgeCount ? t('common.withCount', { label, count: badgeCount }) : label
      }
      style={[styles.button, isOutlined && styles.outlined, style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={isOutlined ? 21 : 24}
        color={color ?? accent.color}
      />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: { position: 'absolute', top: -3, right: -3 },
});
