import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, Row } from '../../../components';
import { accents, colors, radii, tones } from '../../../theme';

export const CODE_LENGTH = 6;

/** Six boxes under one invisible input, so that paste and autofill work. */
export function CodeInput({ value, hasError, onChange }) {
  const { t } = useTranslation();

  function changeText(text) {
    const digits = text.replace(/\D/g, '');
    // Digits typed or autofilled after a refused code replace it.
    const startIndex =
      hasError && digits.length > CODE_LENGTH && digits.startsWith(value)
        ? CODE_LENGTH
        : 0;
    onChange(digits.slice(startIndex, startIndex + CODE_LENGTH));
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_item, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <AppText variant="heading">{value[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.codeLabel')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        selectionColor={colors.transparent}
        value={value}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={changeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inactive,
    backgroundColor: colors.field,
  },
  activeBox: {
    borderWidth: 2,
    borderColor: accents.participant.color,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: tones.danger.color },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
});
