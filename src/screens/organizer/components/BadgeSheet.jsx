import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ListRow, Notice } from '../../../components';
import { useBadgeExport, useShareBadges } from '../../../hooks/useBadges';
import { tones } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';

/** Builds the badge of `participant`, or all badges, and offers the PDF for printing. */
export function BadgeSheet({ participant, onClose }) {
  const { t } = useTranslation();
  const { readyExport, error, restart } = useBadgeExport(participant?.id);
  const shareBadges = useShareBadges();
  const title = participant?.name ?? t('organizer.badges.printAll');
  const unprintableNames = readyExport?.unprintableNames ?? [];

  const footer = error ? (
    <Button label={t('common.retry')} onPress={() => restart()} />
  ) : (
    <Button
      icon="share-outline"
      label={t(`organizer.badges.${readyExport ? 'share' : 'building'}`)}
      isBusy={!readyExport || shareBadges.isPending}
      onPress={() =>
        shareBadges.mutate(
          { exportId: readyExport.id, title },
          { onSuccess: isShared => isShared && onClose() },
        )
      }
    />
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      {error ? (
        <Notice tone={tones.danger} message={getErrorMessage(error)} />
      ) : (
        <ListRow
          icon="document-text-outline"
          label={
            readyExport
              ? t('organizer.badges.ready', { count: readyExport.badgeCount })
              : t('organizer.badges.pending')
          }
          hint={t('organizer.badges.format')}
        />
      )}
      {unprintableNames.length > 0 && (
        <Notice
          icon="create-outline"
          message={t('organizer.badges.unprintable', {
            count: unprintableNames.length,
            names: unprintableNames.join(', '),
          })}
        />
      )}
    </BottomSheet>
  );
}
