import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';
import { useCategories } from '../hooks/useEvent';
import { toggleItem } from '../utils/collections';
import { Chip, ChipGroup } from './Chip';
import { FieldFrame } from './FieldFrame';

/** Selects up to `maxCount` category ids. */
export function FormCategoryField({ control, name, label, maxCount }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const categories = useCategories();
  const { field, fieldState } = useController({ control, name });

  // A deleted category has no chip to deselect, and the server refuses its id.
  useEffect(() => {
    const existingIds = field.value.filter(id =>
      categories.some(category => category.id === id),
    );
    if (existingIds.length < field.value.length) {
      field.onChange(existingIds);
    }
  }, [categories, field]);

  function toggleCategory(categoryId) {
    const selectedIds = toggleItem(field.value, categoryId);
    if (selectedIds.length > maxCount) {
      showToast(t('auth.profile.categoryLimit', { maxCount }), 'warning');
    } else {
      field.onChange(selectedIds);
    }
  }

  if (categories.length === 0) {
    return null;
  }
  const count = field.value.length;
  return (
    <FieldFrame
      label={label}
      counter={t('auth.profile.selectedCount', { count, maxCount })}
      error={fieldState.error && t('auth.profile.categoryRemoved')}
    >
      <ChipGroup role="group" aria-label={label}>
        {categories.map(category => (
          <Chip
            key={category.id}
            label={category.name}
            isSelected={field.value.includes(category.id)}
            onPress={() => toggleCategory(category.id)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
