import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  GradientFill,
  Icon,
  Row,
  Touchable,
} from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { colors, spacing, tones } from '../../../theme';

const BUBBLE_RADIUS = 16;
const TAIL_RADIUS = 4;

/** Shows the text of `message`, or `placeholder` in its place. */
export function MessageBubble({ message, placeholder, isOwn, onPress }) {
  const { t } = useTranslation();
  const accent = useAccent();
  if (placeholder) {
    return (
      <Row style={[styles.bubble, styles.placeholder]}>
        <Icon name="eye-off-outline" size={16} color={tones.neutral.color} />
        <AppText variant="secondary" color={tones.neutral.color}>
          {placeholder}
        </AppText>
      </Row>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('chat.messageHint')}
      disabled={message.isPending}
      style={[
        styles.bubble,
        isOwn ? [styles.own, { backgroundColor: accent.color }] : styles.other,
      ]}
      onPress={onPress}
      onLongPress={onPress}
    >
      {isOwn && <GradientFill />}
      <AppText color={isOwn ? colors.onAccent : colors.text}>
        {message.text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.card,
    paddingVertical: 11,
    borderRadius: BUBBLE_RADIUS,
    overflow: 'hidden',
  },
  own: { borderBottomRightRadius: TAIL_RADIUS },
  other: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  placeholder: { backgroundColor: tones.neutral.background },
});
