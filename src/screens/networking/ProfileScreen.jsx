import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  DetailSkeleton,
  Header,
  isRefused,
  Notice,
  RefusableQueryView,
  ScrollScreen,
} from '../../components';
import { useCurrentUser } from '../../hooks/useAccount';
import { useProfile } from '../../hooks/useNetworking';
import { getErrorMessage } from '../../utils/errorMessages';
import { BlockButton } from '../chat/components/BlockButton';
import { BusinessCard } from './components/BusinessCard';
import { ContactButtons } from './components/ContactButtons';
import { ProfileInterests } from './components/ProfileInterests';
import { ProfileLinks } from './components/ProfileLinks';

export function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const isOwn = useCurrentUser().id === userId;
  const query = useProfile(userId);

  function renderFooter(profile) {
    return isOwn ? (
      <Button
        variant="secondary"
        label={t('networking.profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    ) : (
      <ContactButtons person={profile} />
    );
  }

  return (
    <ScrollScreen
      header={<Header title={t('networking.profile.title')} />}
      footer={query.data && !isRefused(query) && renderFooter(query.data)}
      onRefresh={query.refetch}
    >
      <RefusableQueryView
        query={query}
        skeleton={<DetailSkeleton heroHeight={220} />}
        refusalTitle={t('networking.profile.unavailable')}
      >
        {profile => (
          <>
            <BusinessCard person={profile} />
            {!isOwn && <Refusals profile={profile} />}
            {Boolean(profile.bio) && (
              <Card gap="xs">
                <AppText role="heading" variant="section">
                  {t('networking.profile.about')}
                </AppText>
                <AppText>{profile.bio}</AppText>
              </Card>
            )}
            <ProfileInterests profile={profile} isOwn={isOwn} />
            <ProfileLinks profile={profile} />
            {!isOwn && <BlockButton person={profile} onSaved={query.refetch} />}
          </>
        )}
      </RefusableQueryView>
    </ScrollScreen>
  );
}

/** Says why Message or Request meeting is disabled. */
function Refusals({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { messageRefusal, meetingRefusal } = profile;
  const isOutsideNetworking =
    messageRefusal === 'recipient_not_networking' &&
    meetingRefusal === 'invitee_not_networking';
  const message = isOutsideNetworking
    ? t('networking.profile.notNetworking')
    : [messageRefusal, meetingRefusal]
        .filter(Boolean)
        .map(code => getErrorMessage({ code }))
        .join(' ');
  const action = messageRefusal === 'sender_not_networking' && {
    label: t('networking.profile.edit'),
    onPress: () => navigation.navigate('EditProfile'),
  };
  return message ? <Notice message={message} action={action} /> : null;
}
