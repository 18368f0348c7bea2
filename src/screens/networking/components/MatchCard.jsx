import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  Column,
  PersonRow,
  Row,
  Skeleton,
  SkeletonBlock,
  Touchable,
} from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { radii, spacing } from '../../../theme';
import { ContactButtons } from './ContactButtons';
import { MatchReasons } from './MatchReasons';

export function MatchCard({ match }) {
  const navigation = useNavigation();
  return (
    <Card gap="md">
      <Touchable
        onPress={() => navigation.navigate('Profile', { userId: match.id })}
      >
        <PersonRow person={match} trailing={<Score score={match.score} />} />
      </Touchable>
      <MatchReasons match={match} />
      <ContactButtons person={match} isCompact />
    </Card>
  );
}

function Score({ score }) {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View style={[styles.score, { backgroundColor: accent.tint }]}>
      <AppText variant="header" color={accent.color}>
        {score}
      </AppText>
      <AppText variant="label" color={accent.color} style={styles.scoreLabel}>
        {t('networking.matches.score')}
      </AppText>
    </View>
  );
}

export function MatchSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map(index => (
        <Card key={index} gap="md">
          <Row gap="md">
            <SkeletonBlock width={50} height={50} />
            <Column fills gap="sm">
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="80%" />
            </Column>
            <SkeletonBlock width={48} height={44} radius={radii.control} />
          </Row>
          <SkeletonBlock width="100%" height={52} radius={radii.control} />
          <Row isSpread>
            <SkeletonBlock width="48%" height={44} radius={radii.control} />
            <SkeletonBlock width="48%" height={44} radius={radii.control} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  score: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  scoreLabel: { marginTop: -3 },
});
