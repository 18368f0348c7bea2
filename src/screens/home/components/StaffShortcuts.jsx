import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../components';
import { AccentContext } from '../../../contexts/AccentContext';
import { useCurrentUser } from '../../../hooks/useAccount';
import { accents } from '../../../theme';

export function StaffShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <AccentContext value={accents.staff}>
      {Boolean(user.exhibitorId) && (
        <Row>
          <Button
            fills
            icon="scan-outline"
            label={t('home.scan')}
            onPress={() => navigation.navigate('LeadScanner')}
          />
          <Button
            variant="secondary"
            icon="people-outline"
            label={t('home.leads')}
            onPress={() => navigation.navigate('Leads')}
          />
        </Row>
      )}
      {user.role === 'organizer' && (
        <Button
          icon="options-outline"
          label={t('home.organizer')}
          onPress={() => navigation.navigate('Organizer')}
        />
      )}
    </AccentContext>
  );
}
