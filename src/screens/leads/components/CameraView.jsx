import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, IconButton, Row, Screen } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { colors, radii, spacing, tones } from '../../../theme';

const FRAME_SIZE = 232;

/** The full-screen viewfinder. */
export function CameraView({
  hasPermission,
  isPaused,
  onScan,
  onError,
  onTypeCode,
}) {
  const { t } = useTranslation();
  const { Scanner } = useAdapters();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <Screen
      hasDarkHeader
      offlineMessage={t('leads.scanner.offline')}
      background={
        <View style={styles.camera}>
          {hasPermission && (
            <Scanner
              isActive={isFocused && !isPaused}
              isTorchOn={isTorchOn}
              style={StyleSheet.absoluteFill}
              onScan={onScan}
              onError={onError}
            />
          )}
        </View>
      }
      header={
        <Row isSpread style={[styles.header, { paddingTop: insets.top }]}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={colors.onAccent}
            onPress={() => navigation.goBack()}
          />
          <AppText role="heading" variant="header" color={colors.onAccent}>
            {t('leads.scanner.title')}
          </AppText>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={
              isTorchOn
                ? t('leads.scanner.torchOff')
                : t('leads.scanner.torchOn')
            }
            color={isTorchOn ? colors.starOnAccent : colors.onAccent}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      }
    >
      <View style={styles.viewfinder}>
        <View style={styles.frame} />
        <View style={styles.hint}>
          <AppText variant="bodySmall" color={colors.onAccent} isCentered>
            {t('leads.scanner.hint')}
          </AppText>
        </View>
      </View>
      <Button
        variant="light"
        icon="keypad-outline"
        label={t('leads.scanner.typeCode')}
        style={[styles.button, { marginBottom: insets.bottom + spacing.xl }]}
        onPress={onTypeCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { position: 'absolute', inset: 0, backgroundColor: colors.text },
  header: { padding: spacing.xs, backgroundColor: colors.scrim },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: tones.blue.background,
  },
  hint: {
    maxWidth: FRAME_SIZE,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
  button: {
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
  },
});
