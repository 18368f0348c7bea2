import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Icon, Row, Tag } from '../../../components';
import { useVenuePresence } from '../../../hooks/useVenuePresence';
import { HallMapImage } from './HallMapImage';

/** A preview that opens the zoomable map. */
export function HallMapCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAtVenue = useVenuePresence().presence === 'atVenue';
  return (
    <Card
      aria-label={t(isAtVenue ? 'expo.map.openAtVenue' : 'expo.map.open')}
      onPress={() => navigation.navigate('HallMap')}
    >
      <Row isSpread>
        <AppText variant="cardTitle">{t('expo.map.title')}</AppText>
        {isAtVenue ? (
          <Tag hasDot label={t('expo.venue.atVenue')} />
        ) : (
          <Icon name="expand-outline" size={18} />
        )}
      </Row>
      <HallMapImage />
    </Card>
  );
}
