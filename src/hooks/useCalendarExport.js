import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { fetchCalendar } from '../services/programmeApi';

/** Shares the user's day plan as an .ics file. */
export function useCalendarExport() {
  const { t } = useTranslation();
  const { files, share } = useAdapters();
  return useMutation({
    async mutationFn() {
      const calendar = await fetchCalendar();
      await share.shareFile({
        uri: await files.writeText('health-summit.ics', calendar),
        mimeType: 'text/calendar',
        title: t('agenda.mySchedule'),
      });
    },
  });
}
