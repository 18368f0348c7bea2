import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  Screen,
  SegmentedControl,
  TabHeader,
} from '../../components';
import { useIncomingRequestCount } from '../../hooks/useMeetings';
import { DirectoryFilters, NO_FILTERS } from './components/DirectoryFilters';
import { DirectoryList } from './components/DirectoryList';
import { MatchList } from './components/MatchList';

/** The open section is the route's `section` parameter, so that other screens can set it. */
export function NetworkingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const incomingCount = useIncomingRequestCount();
  const [filters, setFilters] = useState(NO_FILTERS);
  const section = route.params?.section ?? 'suggested';
  const setSection = nextSection =>
    navigation.setParams({ section: nextSection });
  const isDirectory = section === 'directory';

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Networking')}>
          <IconButton
            isOutlined
            icon="calendar-outline"
            label={t('networking.meetings.title')}
            badgeCount={incomingCount}
            onPress={() => navigation.navigate('MyMeetings')}
          />
        </TabHeader>
      }
      toolbar={
        <>
          <SegmentedControl
            options={[
              { value: 'suggested', label: t('networking.matches.title') },
              { value: 'directory', label: t('networking.directory.title') },
            ]}
            value={section}
            onChange={setSection}
          />
          {isDirectory && (
            <DirectoryFilters filters={filters} onChange={setFilters} />
          )}
        </>
      }
    >
      {isDirectory ? (
        <DirectoryList
          filters={filters}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      ) : (
        <MatchList onBrowseDirectory={() => setSection('directory')} />
      )}
    </Screen>
  );
}
