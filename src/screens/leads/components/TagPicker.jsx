import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, ChipGroup, Row, TextField } from '../../../components';
import { useLeadEntries } from '../../../hooks/useLeads';
import { listTagsByUsage } from '../../../utils/leadEntries';

const MAX_SUGGESTION_COUNT = 6;
// The server's limit for one tag.
const MAX_TAG_LENGTH = 30;

/** Offers the team's most used tags, and a field for a new one. */
export function TagPicker({ draft }) {
  const { t } = useTranslation();
  const { entries } = useLeadEntries({ refetchOnMount: false });
  // Fixed on mount, so that no chip moves under the user's finger.
  const [teamTags] = useState(() => listTagsByUsage(entries));
  const [isAdding, setIsAdding] = useState(false);
  const selectedTags = draft.details.tags;
  const suggestions = teamTags.length
    ? teamTags.slice(0, MAX_SUGGESTION_COUNT)
    : t('leads.editor.suggestedTags', { returnObjects: true });

  function changeTagText(typedText) {
    const text = [...typedText].slice(0, MAX_TAG_LENGTH).join('');
    const knownTag = [...teamTags, ...suggestions, ...selectedTags].find(
      tag => tag.toLowerCase() === text.trim().toLowerCase(),
    );
    draft.setTagInput({ text, tag: knownTag ?? text.trim() });
  }

  function addTypedTag() {
    draft.addTypedTag();
    setIsAdding(false);
  }

  return (
    <>
      <ChipGroup>
        {[...new Set([...suggestions, ...selectedTags])].map(tag => (
          <Chip
            key={tag}
            label={tag}
            isSelected={selectedTags.includes(tag)}
            onPress={() => draft.setTag(tag, !selectedTags.includes(tag))}
          />
        ))}
        {!isAdding && (
          <Chip
            role="button"
            icon="add"
            label={t('leads.editor.addTag')}
            aria-label={t('leads.editor.addTagLabel')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ChipGroup>
      {isAdding && (
        <Row style={styles.newTag}>
          <TextField
            autoFocus
            label={t('leads.editor.newTag')}
            enterKeyHint="done"
            value={draft.tagText}
            style={styles.field}
            onChangeText={changeTagText}
            onSubmitEditing={addTypedTag}
          />
          <Button
            variant="secondary"
            label={t('leads.editor.add')}
            onPress={addTypedTag}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  newTag: { alignItems: 'flex-end' },
  field: { flex: 1 },
});
