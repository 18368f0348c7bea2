import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedbackState } from '../contexts/FeedbackContext';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { FeedbackHost } from './FeedbackHost';

const SLIDE_DISTANCE = 120;

/** A modal sheet, open while it is mounted. Its content scrolls; `footer` does not. */
export function BottomSheet({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dialog } = useFeedbackState();
  const scrollProps = useScrollToFocusedInput();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));
  useEffect(() => {
    offset.value = withTiming(0, { duration: 180 });
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dialog ? () => dialog.answer(false) : onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={Boolean(dialog)}
        style={styles.scrim}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
          onPress={onClose}
        />
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.md },
            slideStyle,
          ]}
        >
          <View style={styles.handle} />
          <ScrollView
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}
          >
            {Boolean(title) && (
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
          {footer && <View style={styles.section}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <FeedbackHost isInModal />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: 10,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
