import { useNavigation } from '@react-navigation/native';

import { AppText, Card, Column, Row, Tag } from '../../../components';
import { getTagline } from '../../../utils/expo';
import { ExhibitorLogo } from './ExhibitorLogo';

/** Logo, name, `subtitle` and stand number. By default it opens the exhibitor's page. */
export function ExhibitorCard({
  exhibitor,
  subtitle = getTagline(exhibitor.description),
  ...cardProps
}) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ExhibitorDetail', { exhibitorId: exhibitor.id })
      }
      {...cardProps}
    >
      <Row gap="md">
        <ExhibitorLogo exhibitor={exhibitor} />
        <Column fills>
          <AppText variant="cardTitle" numberOfLines={2}>
            {exhibitor.name}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {Boolean(exhibitor.stand) && <Tag label={exhibitor.stand} />}
      </Row>
    </Card>
  );
}
