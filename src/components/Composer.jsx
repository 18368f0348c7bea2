import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppTextInput } from './AppTextInput';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** A growing pill input with a round send button. */
export function Composer({ placeholder, isBusy, onSend, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.composer}>
      <AppTextInput
        multiline
        aria-label={placeholder}
        placeholder={placeholder}
        style={styles.input}
        {...inputProps}
      />
      <Touchable
        aria-label={t('common.send')}
        disabled={isBusy}
        style={styles.sendButton}
        onPress={onSend}
      >
        <GradientFill />
        {isBusy ? (
          <ActivityIndicator color={colors.onAccent} aria-hidden />
        ) : (
          <Icon name="arrow-up" size={22} color={colors.onAccent} />
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.muted,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
