import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Avatar,
  Button,
  Column,
  HeroCard,
  Icon,
  Row,
  Tag,
  Touchable,
} from '../../../components';
import { colors, tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';

export function ProfileCard({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = joinDetails(user.title, user.company);
  return (
    <HeroCard gap="gutter">
      <Touchable
        aria-label={t('me.menu.editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
      >
        <Row gap="md">
          <Avatar person={user} size={68} />
          <Column fills gap="xs">
            <AppText
              variant="heading"
              color={colors.onAccent}
              numberOfLines={3}
            >
              {user.name}
            </AppText>
            {Boolean(details) && (
              <AppText
                variant="secondary"
                color={colors.onAccent}
                numberOfLines={2}
              >
                {details}
              </AppText>
            )}
            <Tag
              label={t(`common.roles.${user.role}`)}
              tone={tones.onAccent}
              style={styles.role}
            />
          </Column>
          <Icon name="create-outline" size={22} color={colors.onAccent} />
        </Row>
      </Touchable>
      <Button
        variant="light"
        icon="qr-code-outline"
        label={t('me.menu.qrCard')}
        onPress={() => navigation.navigate('MyQrCard')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  role: { alignSelf: 'flex-start' },
});
