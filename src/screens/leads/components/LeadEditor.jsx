import { useTranslation } from 'react-i18next';

import { AppText, FieldFrame, Notice, TextField } from '../../../components';
import { MAX_NOTE_LENGTH } from '../../../services/leadDrafts';
import { tones } from '../../../theme';
import { RatingPicker } from './RatingPicker';
import { TagPicker } from './TagPicker';

/** The rating, tags and note of `draft`, as `useLeadDraft` returns it. */
export function LeadEditor({ draft }) {
  const { t } = useTranslation();
  const { rating, note, overflowNotes = [] } = draft.details;
  return (
    <>
      <RatingPicker value={rating} onChange={draft.setRating} />
      <TagPicker draft={draft} />
      {Boolean(draft.concurrentNote) && (
        <Notice
          tone={tones.blue}
          icon="people-outline"
          message={t('leads.editor.otherNote', { note: draft.concurrentNote })}
        />
      )}
      <TextField
        multiline
        label={t('leads.editor.note')}
        placeholder={t('leads.editor.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        error={draft.noteError}
        onChangeText={draft.setNote}
      />
      {overflowNotes.map((overflowNote, index) => (
        <FieldFrame key={index} label={t('leads.editor.overflowNote')}>
          <AppText selectable variant="bodySmall">
            {overflowNote}
          </AppText>
        </FieldFrame>
      ))}
    </>
  );
}
