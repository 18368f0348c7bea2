import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText, Icon, Row, Touchable } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { colors, fonts, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

const BAR_DURATION_MS = 450;

/** One option. It has a result bar with `percentage`, and is a radio button with `onPress`. */
export function PollOptionRow({ label, percentage, isChosen, onPress }) {
  const { t } = useTranslation();
  const accent = useAccent();
  const hasResult = percentage !== undefined;
  const resultLabel =
    isChosen && !onPress
      ? t('live.polls.myOptionResult', { label, percentage })
      : t('live.polls.optionResult', { label, percentage });
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={hasResult ? resultLabel : label}
      style={[styles.option, isChosen && { borderColor: accent.color }]}
      {...(onPress && { role: 'radio', 'aria-checked': isChosen, onPress })}
    >
      {hasResult && (
        <ResultBar
          percentage={percentage}
          color={isChosen ? accent.tone.background : colors.muted}
        />
      )}
      <Row style={styles.label}>
        {onPress && (
          <Icon
            name={isChosen ? 'radio-button-on' : 'radio-button-off'}
            color={isChosen ? accent.color : colors.secondary}
          />
        )}
        <AppText variant="control" style={styles.labelText}>
          {label}
        </AppText>
        {isChosen && !onPress && (
          <Icon name="checkmark-circle" size={17} color={accent.color} />
        )}
      </Row>
      {hasResult && (
        <AppText variant="control">
          {t('live.polls.percentage', { percentage })}
        </AppText>
      )}
    </Container>
  );
}

function ResultBar({ percentage, color }) {
  const width = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${width.value}%` }));
  useEffect(() => {
    width.value = withTiming(percentage, { duration: BAR_DURATION_MS });
  }, [width, percentage]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View
        style={[styles.bar, { backgroundColor: color }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    overflow: 'hidden',
  },
  label: { flex: 1 },
  labelText: { fontFamily: fonts.semiBold },
  bar: { flex: 1 },
});
