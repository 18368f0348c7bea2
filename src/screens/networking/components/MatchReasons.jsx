import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { useCategoryLookup } from '../../../hooks/useCategoryLookup';
import { colors, radii, spacing } from '../../../theme';

/** Why `match` is suggested, as in "Seeks Diagnostics, you offer Diagnostics". */
export function MatchReasons({ match }) {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <Column gap="xs" style={[styles.box, { backgroundColor: accent.tint }]}>
      {match.reasons.map(reason => (
        <Row key={reason.kind} style={styles.reason}>
          <Icon name="sparkles" size={15} color={accent.color} />
          <AppText variant="secondary" color={colors.body}>
            {reason.kind === 'role' ? (
              t(`networking.reasons.role.${match.role}`)
            ) : (
              <CategoryReason reason={reason} />
            )}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

function CategoryReason({ reason }) {
  const { t } = useTranslation();
  const categories = useCategoryLookup()(reason.categoryIds);
  const count = categories.length;

  function getSeparator(index) {
    if (index === 0) {
      return ' ';
    }
    return index === count - 1 ? ` ${t('networking.reasons.and')} ` : ', ';
  }

  return (
    <>
      {t(`networking.reasons.${reason.kind}.theirSide`)}
      {categories.map((category, index) => (
        <Fragment key={category.id}>
          {getSeparator(index)}
          <AppText variant="secondaryStrong">{category.name}</AppText>
        </Fragment>
      ))}
      {', '}
      {t(`networking.reasons.${reason.kind}.yourSide`, {
        count,
        context: count === 2 ? 'pair' : undefined,
        name: categories[0]?.name,
      })}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  reason: { alignItems: 'flex-start' },
});
