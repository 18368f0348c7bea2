import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  EmptyState,
  HeroCard,
  ProgressBar,
  Row,
} from '../../../components';
import { colors } from '../../../theme';
import { STAR_VALUES, Stars } from './Stars';

/** The average and distribution of a session's ratings. */
export function RatingSummary({ summary }) {
  const { t } = useTranslation();
  const { ratingCount, averageStars, starCounts } = summary;
  const countLabel = t('live.feedback.ratingCount', { count: ratingCount });
  if (ratingCount === 0) {
    return (
      <EmptyState
        icon="star-outline"
        title={countLabel}
        body={t('live.feedback.noRatingsBody')}
      />
    );
  }
  const average = averageStars.toFixed(1);
  return (
    <HeroCard>
      <Row gap="lg">
        <Column gap="xs">
          <AppText variant="display" color={colors.onAccent}>
            {average}
          </AppText>
          <Stars
            value={Number(average)}
            size={15}
            color={colors.starOnAccent}
          />
          <AppText variant="secondaryStrong" color={colors.onAccent}>
            {countLabel}
          </AppText>
        </Column>
        <Column fills gap="xs">
          {[...STAR_VALUES].reverse().map(stars => (
            <DistributionRow
              key={stars}
              stars={stars}
              count={starCounts[stars - 1]}
              totalCount={ratingCount}
            />
          ))}
        </Column>
      </Row>
    </HeroCard>
  );
}

function DistributionRow({ stars, count, totalCount }) {
  const { t } = useTranslation();
  const label = t('live.feedback.distributionRow', {
    stars: t('live.ratings.stars', { count: stars }),
    count,
  });
  return (
    <Row accessible aria-label={label}>
      <AppText
        variant="secondaryStrong"
        color={colors.onAccent}
        style={styles.stars}
      >
        {stars}
      </AppText>
      <ProgressBar
        fraction={count / totalCount}
        color={colors.onAccent}
        trackColor={colors.onAccentTrack}
        height={6}
        style={styles.bar}
      />
      <AppText variant="secondary" color={colors.onAccent} style={styles.count}>
        {count}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { minWidth: 10 },
  bar: { flex: 1 },
  count: { minWidth: 26, textAlign: 'right' },
});
