import { useTranslation } from 'react-i18next';

import { AppText, BottomSheet, Button } from '../../../components';
import { SentTime } from './SentTime';

export function NotificationSheet({ notification, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={notification.title}
      onClose={onClose}
      footer={
        <Button variant="neutral" label={t('common.done')} onPress={onClose} />
      }
    >
      <SentTime sentAt={notification.sentAt} />
      <AppText selectable>{notification.body}</AppText>
    </BottomSheet>
  );
}
