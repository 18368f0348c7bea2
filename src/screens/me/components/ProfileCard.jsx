import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Avatar,
  Button,
  Column,
  HeroCard,
  IconButton,
  Row,
  Tag,
} from '../../../components';
import { colors, radii, tones } from '../../../theme';

const MAX_HEADING_LENGTH = 24;

export function ProfileCard({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = [user.title, user.company].filter(Boolean);
  return (
    <HeroCard gap="gutter">
      <Row gap="md">
        <Avatar person={user} size={68} />
        <Column fills gap="xs">
          <AppText
            variant={
              user.name.length > MAX_HEADING_LENGTH ? 'header' : 'heading'
            }
            color={colors.onAccent}
            numberOfLines={3}
          >
            {user.name}
          </AppText>
          <Column>
            {details.map((detail, index) => (
              <AppText
                key={index}
                variant="secondary"
                color={colors.onAccent}
                numberOfLines={1}
              >
                {detail}
              </AppText>
            ))}
          </Column>
          <Tag
            label={t(`common.roles.${user.role}`)}
            tone={tones.onAccent}
            style={styles.role}
          />
        </Column>
      </Row>
      <Row>
        <Button
          fills
          variant="light"
          icon="qr-code-outline"
          label={t('me.menu.qrCard')}
          onPress={() => navigation.navigate('MyQrCard')}
        />
        <IconButton
          icon="create-outline"
          label={t('me.menu.editProfile')}
          color={colors.onAccent}
          style={styles.edit}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  edit: {
    width: 50,
    height: 50,
    borderRadius: radii.control,
    backgroundColor: colors.onAccentFill,
  },
  role: { alignSelf: 'flex-start' },
});
