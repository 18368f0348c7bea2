import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  Header,
  ScrollScreen,
} from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useBackButton } from '../../../hooks/useBackButton';
import { tones } from '../../../theme';
import { BadgeCodeForm } from './BadgeCodeForm';

/** Takes a typed badge code. `reason` is "denied", "failed" (the camera) or "chosen". */
export function ManualEntryView({ reason, onSubmit, onOpenCamera }) {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const isChosen = reason === 'chosen';
  useBackButton(isChosen, onOpenCamera);
  const explanation = {
    denied: {
      title: t('leads.scanner.deniedTitle'),
      body: t('leads.scanner.deniedBody'),
      action: {
        variant: 'secondary',
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings(),
      },
    },
    failed: {
      title: t('leads.scanner.failedTitle'),
      body: t('leads.scanner.failedBody'),
      action: {
        variant: 'secondary',
        label: t('common.retry'),
        onPress: onOpenCamera,
      },
    },
  }[reason];

  return (
    <ScrollScreen
      header={
        <Header
          title={t('leads.scanner.title')}
          onBack={isChosen ? onOpenCamera : undefined}
        />
      }
      offlineMessage={t('leads.scanner.offline')}
    >
      {explanation && (
        <EmptyState
          icon="camera-outline"
          tone={tones.pending}
          {...explanation}
        />
      )}
      <Card>
        <BadgeCodeForm
          autoFocus={isChosen}
          submitLabel={t('leads.scanner.addLead')}
          onSubmit={onSubmit}
        />
      </Card>
      {isChosen && (
        <Button
          variant="text"
          icon="camera-outline"
          label={t('leads.scanner.useCamera')}
          onPress={onOpenCamera}
        />
      )}
    </ScrollScreen>
  );
}
