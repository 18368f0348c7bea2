import { useTranslation } from 'react-i18next';

import { LogoTile, PersonRow } from '../../../components';

/** A `PersonRow` for the other person of `conversation`, or for General. */
export function ConversationRow({ conversation, ...rowProps }) {
  const { t } = useTranslation();
  const identityProps = conversation.otherPerson
    ? { person: conversation.otherPerson }
    : {
        person: { name: t('chat.general') },
        subtitle: t('chat.generalSubtitle'),
        avatar: <LogoTile isRound size={rowProps.avatarSize} />,
      };
  return <PersonRow numberOfLines={1} {...identityProps} {...rowProps} />;
}
