import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  ListGroup,
  ListSkeleton,
  QueryView,
  ScrollScreen,
  SectionHeader,
  SwitchRow,
} from '../../components';
import { useCurrentUser, useUpdateProfile } from '../../hooks/useAccount';
import { useContactHolders } from '../../hooks/useContactHolders';
import { ContactHolderRow } from './components/ContactHolderRow';
import { QrCard } from './components/QrCard';

export function MyQrCardScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const holdersQuery = useContactHolders();
  const updateProfile = useUpdateProfile();
  const { shareEmailWithExhibitors } = updateProfile.isPending
    ? updateProfile.variables
    : user;

  return (
    <ScrollScreen
      header={<Header title={t('leads.card.title')} />}
      onRefresh={holdersQuery.refetch}
    >
      <QrCard user={user} />
      <SectionHeader title={t('leads.card.holders')} />
      <QueryView query={holdersQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {holders =>
          holders.length > 0 ? (
            <ListGroup>
              {holders.map(holder => (
                <ContactHolderRow key={holder.exhibitor.id} holder={holder} />
              ))}
            </ListGroup>
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t('leads.card.noHoldersTitle')}
              body={t('leads.card.noHoldersBody')}
              action={{
                label: t('leads.card.openExpo'),
                onPress: () =>
                  navigation.navigate(
                    'Tabs',
                    { screen: 'Expo' },
                    { pop: true },
                  ),
              }}
            />
          )
        }
      </QueryView>
      <ListGroup>
        <SwitchRow
          label={t('leads.card.shareEmail')}
          hint={t('leads.card.shareEmailHint')}
          value={shareEmailWithExhibitors}
          disabled={updateProfile.isPending}
          onChange={isShared =>
            updateProfile.mutate({ shareEmailWithExhibitors: isShared })
          }
        />
      </ListGroup>
    </ScrollScreen>
  );
}
