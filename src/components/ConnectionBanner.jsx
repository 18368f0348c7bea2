import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline, useIsServerReachable } from '../hooks/useConnectivity';
import { spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const { color, background } = tones.pending;

/** Shows while the phone is offline or the server does not answer. */
export function ConnectionBanner({ offlineMessage }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  if (isOnline && isServerReachable) {
    return null;
  }
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={17} color={color} />
      <AppText variant="secondaryStrong" color={color} style={styles.message}>
        {isOnline
          ? t('common.unreachableBanner')
          : (offlineMessage ?? t('common.offlineBanner'))}
      </AppText>
      {isOnline && (
        <Touchable
          hitSlop={spacing.card}
          onPress={() => queryClient.refetchQueries({ type: 'active' })}
        >
          <AppText variant="secondaryStrong" color={color} style={styles.retry}>
            {t('common.retry')}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    backgroundColor: background,
  },
  message: { flex: 1 },
  retry: { textDecorationLine: 'underline' },
});
