import { useCategories } from './useEvent';

/** Returns `getCategories(ids)`: the categories with those ids, in display order. */
export function useCategoryLookup() {
  const categories = useCategories();
  return ids => categories.filter(category => ids.includes(category.id));
}
