import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { colors } from '../../../theme';

export function StarButton({
  session,
  isStarred,
  isOnAccent,
  onToggle,
  style,
}) {
  const { t } = useTranslation();
  const [activeColor, inactiveColor] = isOnAccent
    ? [colors.starOnAccent, colors.onAccent]
    : [colors.star, colors.secondary];
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      label={t(isStarred ? 'agenda.removeStar' : 'agenda.addStar', {
        title: session.title,
      })}
      color={isStarred ? activeColor : inactiveColor}
      style={style}
      onPress={() => onToggle(session)}
    />
  );
}
