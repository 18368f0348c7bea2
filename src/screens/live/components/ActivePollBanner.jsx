import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  Icon,
  IconTile,
  Touchable,
} from '../../../components';
import { useOpenPolls } from '../../../hooks/usePolls';
import { useSchedule } from '../../../hooks/useSchedule';
import { colors, radii, spacing, tones } from '../../../theme';
import { findBannerPoll } from '../../../utils/polls';

const TILE_TONE = { color: tones.amber.color, background: colors.surface };

/** Links to the open poll that matters most to the user, if there is one. */
export function ActivePollBanner() {
  const navigation = useNavigation();
  const { data: openPolls = [] } = useOpenPolls();
  const { starredIds } = useSchedule();
  const poll = findBannerPoll(openPolls, starredIds);
  return poll ? (
    <PollBanner
      poll={poll}
      onPress={() => navigation.navigate('Poll', { pollId: poll.id })}
    />
  ) : null;
}

export function PollBanner({ poll, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable style={styles.banner} onPress={onPress}>
      <IconTile icon="stats-chart" tone={TILE_TONE} />
      <Column fills>
        <AppText variant="overline" color={tones.amber.color}>
          {poll.myOptionId
            ? t('live.polls.bannerVoted')
            : t('live.polls.status.open')}
        </AppText>
        <AppText variant="control" numberOfLines={2}>
          {poll.question}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} color={tones.amber.color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: tones.amber.background,
  },
});
