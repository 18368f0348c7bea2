import { useTranslation } from 'react-i18next';

import { Tag } from '../../../components';
import { tones } from '../../../theme';

/** The tags that say a session is cancelled, live or changed. */
export function SessionStatusTags({ session, isLive }) {
  const { t } = useTranslation();
  if (session.status === 'cancelled') {
    return <Tag label={t('agenda.cancelled')} tone={tones.danger} />;
  }
  return (
    <>
      {isLive && <Tag label={t('agenda.live')} tone={tones.danger} hasDot />}
      {Boolean(session.previousStart) && (
        <Tag label={t('agenda.newTime')} tone={tones.pending} />
      )}
      {Boolean(session.previousRoom) && (
        <Tag label={t('agenda.newRoom')} tone={tones.pending} />
      )}
    </>
  );
}
