import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  CardList,
  Column,
  EmptyState,
  Header,
  Notice,
  QueryView,
  Screen,
} from '../../components';
import { useAccent } from '../../contexts/AccentContext';
import { useExhibitors } from '../../hooks/useExpo';
import { useVenuePresence } from '../../hooks/useVenuePresence';
import { tones } from '../../theme';
import { compareByStand, normalizeStand } from '../../utils/expo';
import { ExhibitorCard } from './components/ExhibitorCard';
import {
  findStandCentre,
  HallMapImage,
  MAP_ASPECT_RATIO,
} from './components/HallMapImage';
import { VenueNotice, VenueStatus } from './components/VenueStatus';
import { ZoomView } from './components/ZoomView';

/** The zoomable map above the exhibitors in stand order. `params.stand` preselects a stand. */
export function HallMapScreen({ route }) {
  const { t } = useTranslation();
  const query = useExhibitors();
  const venue = useVenuePresence();
  const [stand, setStand] = useState(route.params?.stand ?? '');
  const focusPoint = useMemo(() => findStandCentre(stand), [stand]);

  return (
    <Screen
      header={<Header title={t('expo.map.title')} />}
      toolbar={
        <Card>
          <ZoomView
            aspectRatio={MAP_ASPECT_RATIO}
            focusPoint={focusPoint}
            controls={<VenueStatus {...venue} />}
          >
            <HallMapImage selectedStand={stand} onSelectStand={setStand} />
          </ZoomView>
          <VenueNotice presence={venue.presence} />
        </Card>
      }
    >
      <QueryView query={query} isPadded>
        {exhibitors => (
          // Keyed, so that a new selection scrolls back to its card at the top.
          <StandList
            key={stand}
            exhibitors={exhibitors.filter(exhibitor => exhibitor.stand)}
            selectedStand={stand}
            onSelectStand={setStand}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** The selected stand's exhibitors, which open their page, above the others, which select theirs. */
function StandList({ exhibitors, selectedStand, onSelectStand }) {
  const { t } = useTranslation();
  const accent = useAccent();
  const isSelected = exhibitor =>
    normalizeStand(exhibitor.stand) === normalizeStand(selectedStand);
  const selectedExhibitors = exhibitors.filter(isSelected);

  const selection = (
    <Column gap="md">
      {selectedExhibitors.map(exhibitor => (
        <ExhibitorCard
          key={exhibitor.id}
          exhibitor={exhibitor}
          subtitle={t('expo.map.openExhibitor')}
          style={[styles.selectedCard, { borderColor: accent.color }]}
        />
      ))}
      {selectedExhibitors.length === 0 && (
        <Notice
          tone={tones.neutral}
          message={t('expo.map.vacantStand', { stand: selectedStand })}
        />
      )}
    </Column>
  );

  return (
    <CardList
      data={exhibitors.filter(item => !isSelected(item)).sort(compareByStand)}
      renderItem={({ item }) => (
        <ExhibitorCard
          exhibitor={item}
          accessibilityHint={t('expo.showOnMap')}
          onPress={() => onSelectStand(item.stand)}
        />
      )}
      ListHeaderComponent={selectedStand ? selection : undefined}
      ListEmptyComponent={
        exhibitors.length === 0 ? (
          <EmptyState
            icon="storefront-outline"
            title={t('expo.map.empty')}
            body={t('expo.map.emptyBody')}
          />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  selectedCard: { borderWidth: 1.5 },
});
