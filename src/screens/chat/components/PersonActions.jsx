import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { BlockButton } from './BlockButton';

/** A sheet's buttons for `person`. `children` go above the block button. */
export function PersonActions({ person, onDone, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openProfile() {
    onDone();
    navigation.navigate('Profile', { userId: person.id });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="person-outline"
        label={t('chat.viewProfile')}
        onPress={openProfile}
      />
      {children}
      <BlockButton person={person} onSaved={onDone} />
    </>
  );
}
