import { StyleSheet } from 'react-native';

import { tones } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

/** The label, counter, hint and error around a form control. */
export function FieldFrame({ label, counter, hint, error, style, children }) {
  return (
    <Column style={[styles.frame, style]}>
      <Row isSpread>
        <AppText variant="control">{label}</AppText>
        {Boolean(counter) && <AppText variant="caption">{counter}</AppText>}
      </Row>
      {children}
      {Boolean(hint) && !error && <AppText variant="caption">{hint}</AppText>}
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message, isCentered }) {
  return message ? (
    <AppText
      role="alert"
      variant="secondary"
      color={tones.danger.color}
      isCentered={isCentered}
    >
      {message}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
