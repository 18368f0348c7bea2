import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

/**
 * Renders `children(data)` once `query` has data, even stale, and otherwise its
 * loading, offline or error state. `isPadded` adds the gutter that a `Screen` lacks.
 */
export function QueryView({
  query,
  skeleton = <ListSkeleton />,
  isPadded,
  children,
}) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <View style={isPadded && styles.padded}>
      <QueryStatus query={query} skeleton={skeleton} />
    </View>
  );
}

function QueryStatus({ query, skeleton }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone={tones.pending}
        title={t('common.offline')}
        body={t('common.offlineBody')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone={tones.danger}
        title={t('common.loadFailed')}
        body={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return skeleton;
}

const styles = StyleSheet.create({
  padded: { flex: 1, padding: spacing.gutter, overflow: 'hidden' },
});
