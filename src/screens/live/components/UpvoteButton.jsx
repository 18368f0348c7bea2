import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

/** The upvote toggle with its total. It is disabled on the user's own question. */
export function UpvoteButton({ question, onPress }) {
  const { t } = useTranslation();
  const accent = useAccent();
  const { text, upvoteCount, hasUpvoted, isMine } = question;
  const color = hasUpvoted ? accent.color : colors.body;
  return (
    <Touchable
      role="checkbox"
      aria-checked={hasUpvoted}
      aria-label={t('live.questions.upvote', { count: upvoteCount, text })}
      disabled={isMine}
      style={[
        styles.button,
        hasUpvoted && { borderColor: color, backgroundColor: accent.tint },
        isMine && styles.disabled,
      ]}
      onPress={onPress}
    >
      <Icon
        name="caret-up"
        size={15}
        color={isMine ? colors.inactive : color}
      />
      <AppText variant="control" color={color}>
        {upvoteCount}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  disabled: { borderColor: colors.muted, backgroundColor: colors.muted },
});
