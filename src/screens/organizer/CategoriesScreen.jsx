import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  EmptyState,
  Header,
  Icon,
  IconButton,
  ListGroup,
  Row,
  ScrollScreen,
  Touchable,
} from '../../components';
import { useReorderCategories } from '../../hooks/useCategoryEditing';
import { useCategories } from '../../hooks/useEvent';
import { colors, spacing } from '../../theme';
import { CategorySheet } from './components/CategorySheet';

const NEW_CATEGORY = { name: '' };

function sortByIds(categories, ids) {
  return [...categories].sort(
    (first, second) => ids.indexOf(first.id) - ids.indexOf(second.id),
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  const savedCategories = useCategories();
  const reorder = useReorderCategories();
  const [editedCategory, setEditedCategory] = useState(null);
  const categories = reorder.isPending
    ? sortByIds(savedCategories, reorder.variables)
    : savedCategories;

  function swapCategories(index, otherIndex) {
    const ids = categories.map(category => category.id);
    [ids[index], ids[otherIndex]] = [ids[otherIndex], ids[index]];
    reorder.mutate(ids);
  }

  function renderMoveButton(index, direction, otherIndex) {
    const canMove = otherIndex in categories;
    return (
      <IconButton
        icon={`chevron-${direction}`}
        label={t(`organizer.categories.move.${direction}`, {
          name: categories[index].name,
        })}
        color={canMove ? undefined : colors.inactive}
        disabled={!canMove}
        onPress={() => swapCategories(index, otherIndex)}
      />
    );
  }

  return (
    <ScrollScreen
      header={
        <Header title={t('organizer.overview.rows.OrganizerCategories')} />
      }
      footer={
        <Button
          icon="add"
          label={t('organizer.categories.add')}
          onPress={() => setEditedCategory(NEW_CATEGORY)}
        />
      }
    >
      {categories.length === 0 ? (
        <EmptyState
          icon="pricetags-outline"
          title={t('organizer.categories.emptyTitle')}
          body={t('organizer.categories.intro')}
        />
      ) : (
        <>
          <AppText variant="secondary">
            {t('organizer.categories.intro')}
          </AppText>
          <ListGroup>
            {categories.map((category, index) => (
              <Row key={category.id} gap="xs">
                <Touchable
                  aria-label={t('organizer.categories.edit', {
                    name: category.name,
                  })}
                  style={styles.name}
                  onPress={() => setEditedCategory(category)}
                >
                  <AppText variant="cardTitle">{category.name}</AppText>
                  <Icon name="create-outline" size={16} />
                </Touchable>
                {renderMoveButton(index, 'up', index - 1)}
                {renderMoveButton(index, 'down', index + 1)}
              </Row>
            ))}
          </ListGroup>
        </>
      )}
      {editedCategory && (
        <CategorySheet
          category={editedCategory}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  name: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
