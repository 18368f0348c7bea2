import { useMutation, useQueryClient } from '@tanstack/react-query';

import * as organizerApi from '../services/organizerApi';
import { INLINE_ERRORS } from '../services/queryClient';
import { useClientId } from './useClientId';
import { categoriesQuery } from './useEvent';

const { queryKey } = categoriesQuery;

function useCategoryMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    ...options,
  });
}

/** Renames the category `categoryId`, or creates one without it. */
export function useSaveCategory(categoryId) {
  const id = useClientId();
  return useCategoryMutation(
    name =>
      categoryId
        ? organizerApi.renameCategory(categoryId, name)
        : organizerApi.createCategory({ id, name }),
    INLINE_ERRORS,
  );
}

export function useDeleteCategory() {
  return useCategoryMutation(organizerApi.deleteCategory);
}

/** Saves a list of category ids as the new order. The scope sends quick moves in sequence. */
export function useReorderCategories() {
  return useCategoryMutation(organizerApi.reorderCategories, {
    scope: { id: 'categoryOrder' },
  });
}
