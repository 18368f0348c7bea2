import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  Column,
  IconLabel,
  Row,
  Tag,
} from '../../../components';
import { colors, spacing, tones } from '../../../theme';
import { findClashes, formatTitles } from '../../../utils/dayPlan';
import { hasEnded, isInProgress } from '../../../utils/time';
import { SessionStatusTags } from './SessionStatusTags';
import { TimeColumn } from './TimeColumn';

const TONES_BY_KIND = {
  speaking: tones.violet,
  reserved: tones.green,
  meeting: tones.green,
};

/** One `item` of the day `plan`, marked with whatever it overlaps. */
export function PlanItemCard({ item, plan, now, showsDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOver = item.isCancelled || hasEnded(item, now);
  const clashes = isOver ? [] : findClashes(plan, item);
  const tone = !isOver && TONES_BY_KIND[item.kind];

  function openItem() {
    if (item.session) {
      navigation.navigate('SessionDetail', { sessionId: item.id });
    } else {
      navigation.navigate('MyMeetings');
    }
  }

  return (
    <Card onPress={openItem}>
      <Row gap="md">
        <TimeColumn interval={item} showsDay={showsDay} />
        <View style={styles.rule} />
        <Column fills gap="xs">
          <AppText
            variant="cardTitle"
            color={isOver && colors.secondary}
            numberOfLines={3}
            style={item.isCancelled && styles.cancelledTitle}
          >
            {item.title}
          </AppText>
          <Row isSpread wraps gap="xs">
            <IconLabel icon="location-outline" label={item.place} />
            <Row wraps gap="xs" style={styles.tags}>
              {item.session && (
                <SessionStatusTags
                  session={item.session}
                  isLive={isInProgress(item, now)}
                />
              )}
              {tone && (
                <Tag label={t(`agenda.plan.kinds.${item.kind}`)} tone={tone} />
              )}
            </Row>
          </Row>
          {clashes.length > 0 && (
            <IconLabel
              icon="git-compare-outline"
              label={t('agenda.plan.clash', { titles: formatTitles(clashes) })}
              variant="caption"
              color={tones.pending.color}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: {
    alignSelf: 'stretch',
    width: 1,
    marginVertical: spacing.xs / 2,
    backgroundColor: colors.border,
  },
  tags: { flexShrink: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
});
