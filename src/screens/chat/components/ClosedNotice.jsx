import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Notice } from '../../../components';
import { useMessageDraft } from '../../../hooks/useMessageDraft';
import { tones } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';
import { BlockButton } from './BlockButton';

/** Replaces the composer of a closed conversation, and keeps any unsent text in view. */
export function ClosedNotice({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, closedReason, otherPerson } = conversation;
  const { text } = useMessageDraft(id);
  return (
    <>
      {Boolean(text) && (
        <AppText selectable variant="secondary" numberOfLines={4}>
          {t('chat.unsentText', { text })}
        </AppText>
      )}
      <Notice
        icon="lock-closed-outline"
        tone={tones.neutral}
        message={getErrorMessage({ code: closedReason })}
      />
      {closedReason === 'recipient_blocked' && (
        <BlockButton isCompact variant="secondary" person={otherPerson} />
      )}
      {closedReason === 'sender_not_networking' && (
        <Button
          isCompact
          variant="secondary"
          label={t('chat.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </>
  );
}
