import { useTranslation } from 'react-i18next';

import { ScrollScreen, TabHeader } from '../../components';
import { AccentContext } from '../../contexts/AccentContext';
import { useCurrentUser } from '../../hooks/useAccount';
import { accents } from '../../theme';
import { AccountMenu } from './components/AccountMenu';
import {
  ExhibitorMenu,
  OrganizerMenu,
  SettingsMenu,
  SummitMenu,
} from './components/Menus';
import { ProfileCard } from './components/ProfileCard';

export function MeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.Me')} />}>
      <ProfileCard user={user} />
      <AccentContext value={accents.staff}>
        {user.role === 'organizer' && <OrganizerMenu />}
        {user.exhibitorId && <ExhibitorMenu />}
      </AccentContext>
      <SummitMenu userId={user.id} />
      <SettingsMenu />
      <AccountMenu />
    </ScrollScreen>
  );
}
