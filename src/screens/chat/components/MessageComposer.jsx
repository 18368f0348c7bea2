import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Composer, Notice } from '../../../components';
import { useMessageDraft } from '../../../hooks/useMessageDraft';
import { getRequestLimit } from '../../../services/apiLimits';
import { tones } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';

const MAX_LENGTH = getRequestLimit('MessageSend', 'text');
const MIN_COUNTED_LENGTH = MAX_LENGTH * 0.9;

export function MessageComposer({ conversationId }) {
  const { t } = useTranslation();
  const draft = useMessageDraft(conversationId);
  const [wasSentEmpty, setWasSentEmpty] = useState(false);
  // The server counts code points.
  const { length } = [...draft.text.trim()];

  function submit() {
    setWasSentEmpty(length === 0);
    if (length > 0 && length <= MAX_LENGTH) {
      draft.send();
    }
  }

  function findProblem() {
    if (length > MAX_LENGTH) {
      return { message: t('common.tooLong', { maxLength: MAX_LENGTH }) };
    }
    if (length === 0 && wasSentEmpty) {
      return { message: t('chat.emptyText') };
    }
    return (
      draft.error && {
        message: t('chat.notSent', { reason: getErrorMessage(draft.error) }),
        action: { label: t('common.retry'), onPress: submit },
      }
    );
  }

  const problem = findProblem();
  return (
    <>
      {problem && (
        <Notice icon="alert-circle-outline" tone={tones.danger} {...problem} />
      )}
      {length >= MIN_COUNTED_LENGTH && (
        <AppText variant="caption" style={styles.counter}>
          {t('chat.characterCount', { length, maxLength: MAX_LENGTH })}
        </AppText>
      )}
      <Composer
        placeholder={t('chat.message')}
        value={draft.text}
        isBusy={draft.isSending}
        onChangeText={text => {
          setWasSentEmpty(false);
          draft.setText(text);
        }}
        onSend={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right' },
});
