import { useTranslation } from 'react-i18next';

import { ChipScroller, FilterChip, SearchField } from '../../../components';
import { useCategories } from '../../../hooks/useEvent';
import { ROLES } from '../../../utils/roles';

export const NO_FILTERS = { searchText: '', role: null, categoryId: null };

export function DirectoryFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const categories = useCategories();
  return (
    <>
      <SearchField
        placeholder={t('networking.directory.search')}
        value={filters.searchText}
        onChangeText={searchText => onChange({ ...filters, searchText })}
      />
      <ChipScroller>
        <FilterChip
          label={t('networking.directory.role')}
          options={ROLES.map(role => ({
            value: role,
            label: t(`common.roles.${role}`),
          }))}
          value={filters.role}
          onChange={role => onChange({ ...filters, role })}
        />
        <FilterChip
          label={t('networking.directory.category')}
          options={categories.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={filters.categoryId}
          onChange={categoryId => onChange({ ...filters, categoryId })}
        />
      </ChipScroller>
    </>
  );
}
