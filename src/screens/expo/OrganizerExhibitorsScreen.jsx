import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  IconButton,
  Screen,
  SearchField,
} from '../../components';
import { ExhibitorList } from './components/ExhibitorList';

export function OrganizerExhibitorsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const addAction = {
    label: t('expo.organizer.add'),
    onPress: () => navigation.navigate('ExhibitorEditor'),
  };

  function getCardProps({ id, staff }) {
    return {
      subtitle: t('expo.organizer.teamSize', { count: staff.length }),
      onPress: () =>
        navigation.navigate('ExhibitorEditor', { exhibitorId: id }),
    };
  }

  return (
    <Screen
      header={
        <Header
          title={t('expo.organizer.title')}
          action={<IconButton icon="add" {...addAction} />}
        />
      }
      toolbar={
        <SearchField
          placeholder={t('expo.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <ExhibitorList
        filters={{ searchText }}
        onClearFilters={() => setSearchText('')}
        getCardProps={getCardProps}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            title={t('expo.empty')}
            body={t('expo.organizer.emptyBody')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
