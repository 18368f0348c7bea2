import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, HeroCard, Row } from '../../../components';
import { colors } from '../../../theme';
import { ExhibitorLogo } from './ExhibitorLogo';

export function ExhibitorHero({ exhibitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, stand } = exhibitor;
  return (
    <HeroCard gap="gutter">
      <Row gap="card">
        <ExhibitorLogo exhibitor={exhibitor} size={68} />
        <Column fills>
          <AppText role="heading" variant="heading" color={colors.onAccent}>
            {name}
          </AppText>
          <AppText color={colors.onAccent}>
            {stand ? t('expo.stand', { stand }) : t('expo.detail.noStand')}
          </AppText>
        </Column>
      </Row>
      {Boolean(stand) && (
        <Button
          variant="light"
          isCompact
          icon="map-outline"
          label={t('expo.showOnMap')}
          onPress={() => navigation.navigate('HallMap', { stand })}
        />
      )}
    </HeroCard>
  );
}
