import { useTranslation } from 'react-i18next';

import { AppText, Avatar, Column, LogoTile, Row } from '../../../components';
import { joinDetails } from '../../../utils/text';

/** The avatar, name and subtitle of a conversation. `children` go below the subtitle. */
export function ConversationIdentity({
  conversation: { otherPerson },
  avatarSize,
  titleVariant,
  trailing,
  children,
}) {
  const { t } = useTranslation();
  const subtitle = otherPerson
    ? joinDetails(otherPerson.title, otherPerson.company)
    : t('chat.generalSubtitle');
  return (
    <Row gap="md">
      {otherPerson ? (
        <Avatar person={otherPerson} size={avatarSize} />
      ) : (
        <LogoTile isRound size={avatarSize} />
      )}
      <Column fills>
        <AppText variant={titleVariant} numberOfLines={1}>
          {otherPerson?.name ?? t('chat.general')}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
