import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Button,
  Card,
  DetailSkeleton,
  Header,
  Icon,
  ListGroup,
  ListRow,
  Row,
  ScrollScreen,
  Tag,
} from '../../components';
import { useAccent } from '../../contexts/AccentContext';
import { useCurrentUser } from '../../hooks/useAccount';
import { useCategoryLookup } from '../../hooks/useCategoryLookup';
import { useStandView } from '../../hooks/useExpo';
import { LeaveContactButton } from '../leads/components/LeaveContactButton';
import { ExhibitorHero } from './components/ExhibitorHero';
import { ExhibitorQueryView } from './components/ExhibitorQueryView';

export function ExhibitorDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ExhibitorQueryView
      exhibitorId={route.params.exhibitorId}
      title={t('expo.detail.title')}
      skeleton={<DetailSkeleton />}
    >
      {exhibitor => <ExhibitorDetail exhibitor={exhibitor} />}
    </ExhibitorQueryView>
  );
}

function ExhibitorDetail({ exhibitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnStand = useCurrentUser().exhibitorId === exhibitor.id;
  useStandView(exhibitor.id);

  return (
    <ScrollScreen
      header={<Header title={t('expo.detail.title')} />}
      footer={
        isOwnStand ? (
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('expo.form.editStand')}
            onPress={() => navigation.navigate('EditStand')}
          />
        ) : (
          <LeaveContactButton exhibitor={exhibitor} />
        )
      }
    >
      <ExhibitorHero exhibitor={exhibitor} />
      <About exhibitor={exhibitor} />
      {exhibitor.products.length > 0 && (
        <Products products={exhibitor.products} />
      )}
      {exhibitor.staff.length > 0 && (
        <ListGroup title={t('expo.detail.team')}>
          {exhibitor.staff.map(person => (
            <ListRow
              key={person.id}
              leading={<Avatar person={person} size={40} />}
              label={person.name}
              hint={person.title}
              onPress={() =>
                navigation.navigate('Profile', { userId: person.id })
              }
            />
          ))}
        </ListGroup>
      )}
    </ScrollScreen>
  );
}

function About({ exhibitor: { description, categoryIds } }) {
  const { t } = useTranslation();
  const categories = useCategoryLookup()(categoryIds);
  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('expo.detail.about')}
      </AppText>
      <AppText>{description || t('expo.detail.noDescription')}</AppText>
      {categories.length > 0 && (
        <Row wraps>
          {categories.map(({ id, name }) => (
            <Tag key={id} label={name} />
          ))}
        </Row>
      )}
    </Card>
  );
}

function Products({ products }) {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('expo.detail.products')}
      </AppText>
      {products.map((product, index) => (
        <Row key={index}>
          <Icon name="cube-outline" size={18} color={accent.color} />
          <AppText>{product}</AppText>
        </Row>
      ))}
    </Card>
  );
}
