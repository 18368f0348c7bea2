import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useRegisterLoadFailure } from '../contexts/LoadFailureContext';
import { spacing, tones } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';
import { useBottomInset } from './Screen';
import { ListSkeleton } from './Skeleton';

/**
 * Renders `children(data)` once `query` has data, even stale, and otherwise its loading,
 * offline or error state. `isPadded` adds the gutter and the scrolling that a `Screen` lacks.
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
  const status =
    query.isPaused || query.error ? <LoadFailure query={query} /> : skeleton;
  return isPadded ? <PaddedScrollView>{status}</PaddedScrollView> : status;
}

function PaddedScrollView({ children }) {
  const paddingBottom = useBottomInset() + spacing.gutter;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

function LoadFailure({ query }) {
  const { t } = useTranslation();
  useRegisterLoadFailure();
  return query.isPaused ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone={tones.pending}
      title={t('common.offline')}
      body={t('common.offlineBody')}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone={tones.danger}
      title={t('common.loadFailed')}
      body={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
