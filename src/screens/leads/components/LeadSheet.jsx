import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Column, Tag } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useLeadDraft } from '../../../hooks/useLeadDraft';
import { useQueueWriter } from '../../../hooks/useLeadQueue';
import { useTargetEntry } from '../../../hooks/useTargetEntry';
import { tones } from '../../../theme';
import { getTargetKey, hasDetails } from '../../../utils/leadEntries';
import { useSavedToast } from '../useSavedToast';
import { BadgeCodeForm } from './BadgeCodeForm';
import { LeadEditor } from './LeadEditor';
import { LeadIdentity } from './LeadIdentity';

/**
 * Edits a queued scan. However the sheet is closed, what was typed is saved first.
 * `isLiveScan` says that the badge was scanned a moment ago, and another may follow.
 */
export function LeadSheet({ initialTarget, isLiveScan, onSaved, onClose }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { exhibitorId } = useCurrentUser();
  const writeQueue = useQueueWriter();
  const showSavedToast = useSavedToast();
  const [target, setTarget] = useState(initialTarget);
  const { entry, isNew } = useTargetEntry(target);
  const draft = useLeadDraft(entry);
  const isRejected = Boolean(entry.rejectionCode);
  const hasNothingToKeep = isRejected && !hasDetails(draft.details);

  async function saveAndLeave(leave) {
    if (await draft.saveChanges()) {
      if (!isRejected) {
        showSavedToast();
      }
      leave();
    }
  }

  async function discardEntry() {
    const isConfirmed =
      hasNothingToKeep ||
      (await requestConfirmation({
        title: t('leads.sheet.discardTitle'),
        body: t('leads.sheet.discardBody'),
        confirmLabel: t('leads.sheet.discard'),
        isDestructive: true,
      }));
    if (
      isConfirmed &&
      (await writeQueue(queue => queue.discardTarget(getTargetKey(target))))
    ) {
      draft.discardChanges();
      onClose();
    }
  }

  async function correctCode(typedBadge) {
    const badge = { ...typedBadge, exhibitorId };
    if (
      await writeQueue(queue =>
        queue.correctTarget(getTargetKey(target), badge),
      )
    ) {
      setTarget({ ...badge, capturedAt: entry.capturedAt });
    }
  }

  // An unknown badge that was just scanned, with nothing noted, is not worth an entry.
  const isDisposable = isLiveScan && hasNothingToKeep;
  const closeSheet = isDisposable ? discardEntry : () => saveAndLeave(onClose);
  const canDiscard = isRejected ? !isDisposable : entry.isLocal && !isLiveScan;

  const footer = (
    <Column>
      {isRejected ? (
        <Button
          variant="secondary"
          label={
            isDisposable ? t('leads.sheet.scanAgain') : t('leads.sheet.keep')
          }
          onPress={closeSheet}
        />
      ) : (
        <Button
          label={t('leads.sheet.save')}
          onPress={() => saveAndLeave(onSaved)}
        />
      )}
      {isLiveScan && !isRejected && (
        <Button
          variant="text"
          label={t('leads.sheet.saveAndScan')}
          onPress={closeSheet}
        />
      )}
      {canDiscard && (
        <Button
          variant="dangerText"
          label={t('leads.sheet.discard')}
          onPress={discardEntry}
        />
      )}
    </Column>
  );

  return (
    <BottomSheet footer={footer} onClose={closeSheet}>
      <LeadIdentity
        entry={entry}
        tag={
          isLiveScan &&
          !entry.isLocal && (
            <Tag
              label={
                isNew ? t('leads.sheet.newLead') : t('leads.sheet.existingLead')
              }
              tone={isNew ? tones.blue : tones.neutral}
            />
          )
        }
      />
      {isRejected && (
        <BadgeCodeForm
          initialCode={target.code}
          submitLabel={t('leads.sheet.correct')}
          onSubmit={correctCode}
        />
      )}
      {(!hasNothingToKeep || draft.isDirty) && <LeadEditor draft={draft} />}
    </BottomSheet>
  );
}
