import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, QueryView } from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useBlockedUserIds } from '../../../hooks/useChat';
import { useMatches } from '../../../hooks/useNetworking';
import { JoinNetworkingCard } from './JoinNetworkingCard';
import { MatchCard, MatchSkeleton } from './MatchCard';

export function MatchList({ onBrowseDirectory }) {
  const user = useCurrentUser();
  const blockedIds = useBlockedUserIds();
  const query = useMatches();
  return (
    <QueryView query={query} skeleton={<MatchSkeleton />} isPadded>
      {matches => (
        <CardList
          data={matches.filter(match => !blockedIds.has(match.id))}
          renderItem={renderMatch}
          onRefresh={query.refetch}
          ListHeaderComponent={
            user.networkingOptIn ? undefined : <JoinNetworkingCard />
          }
          ListEmptyComponent={
            <NoMatches onBrowseDirectory={onBrowseDirectory} />
          }
        />
      )}
    </QueryView>
  );
}

function renderMatch({ item }) {
  return <MatchCard match={item} />;
}

function NoMatches({ onBrowseDirectory }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offerCategoryIds, seekCategoryIds } = useCurrentUser();

  if (offerCategoryIds.length + seekCategoryIds.length === 0) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title={t('networking.matches.noCategories')}
        body={t('networking.matches.noCategoriesBody')}
        action={{
          label: t('networking.matches.pickCategories'),
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="sparkles-outline"
      title={t('networking.matches.empty')}
      body={t('networking.matches.emptyBody')}
      action={{
        label: t('networking.matches.browse'),
        onPress: onBrowseDirectory,
      }}
    />
  );
}
