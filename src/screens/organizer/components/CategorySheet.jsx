import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, FormTextField } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import {
  useDeleteCategory,
  useSaveCategory,
} from '../../../hooks/useCategoryEditing';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { getRequestLimit } from '../../../services/apiLimits';
import { getErrorMessage } from '../../../utils/errorMessages';

/** Renames or deletes `category`, or creates it if it has no `id`. */
export function CategorySheet({ category, onClose }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const saveCategory = useSaveCategory(category.id);
  const deleteCategory = useDeleteCategory();
  const form = useForm({ defaultValues: { name: category.name } });
  const { isDirty } = form.formState;
  const confirmDiscard = useConfirmDiscard();

  const saveName = form.handleSubmit(({ name }) =>
    saveCategory.mutate(name, {
      onSuccess: onClose,
      onError: error =>
        form.setError('name', { message: getErrorMessage(error) }),
    }),
  );

  async function closeSheet() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('organizer.categories.deleteTitle', { name: category.name }),
      body: t('organizer.categories.deleteBody'),
      confirmLabel: t('organizer.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCategory.mutate(category.id, { onSuccess: onClose });
    }
  }

  return (
    <BottomSheet
      title={t(
        `organizer.categories.${category.id ? 'editTitle' : 'newTitle'}`,
      )}
      onClose={closeSheet}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('organizer.categories.name')}
        isRequired
        maxLength={getRequestLimit('CategoryName', 'name')}
        autoFocus={!category.id}
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      <Button
        label={t('common.save')}
        isBusy={saveCategory.isPending}
        onPress={saveName}
      />
      {Boolean(category.id) && (
        <Button
          variant="dangerText"
          label={t('organizer.categories.delete')}
          isBusy={deleteCategory.isPending}
          onPress={confirmDeletion}
        />
      )}
    </BottomSheet>
  );
}
