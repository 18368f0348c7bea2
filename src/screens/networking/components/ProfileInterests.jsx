import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, Row, Tag } from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useCategoryLookup } from '../../../hooks/useCategoryLookup';
import { tones } from '../../../theme';

/** What `profile` offers and seeks. Categories that complement the viewer's stand out. */
export function ProfileInterests({ profile, isOwn }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getCategories = useCategoryLookup();
  const groups = [
    {
      title: t('networking.profile.offers'),
      categories: getCategories(profile.offerCategoryIds),
      complementIds: user.seekCategoryIds,
    },
    {
      title: t('networking.profile.seeks'),
      categories: getCategories(profile.seekCategoryIds),
      complementIds: user.offerCategoryIds,
    },
  ].filter(group => group.categories.length > 0);

  if (groups.length === 0) {
    return null;
  }
  return (
    <Card gap="md">
      {groups.map(({ title, categories, complementIds }) => (
        <Column key={title} gap="sm">
          <AppText role="heading" variant="overline">
            {title}
          </AppText>
          <Row wraps>
            {categories.map(({ id, name }) =>
              !isOwn && complementIds.includes(id) ? (
                <Tag key={id} label={name} icon="sparkles" />
              ) : (
                <Tag key={id} label={name} tone={tones.neutral} />
              ),
            )}
          </Row>
        </Column>
      ))}
    </Card>
  );
}
