import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { recordShareGraphic } from '../services/meApi';
import { INLINE_ERRORS } from '../services/queryClient';

export const GRAPHIC_PIXELS = { width: 1080, height: 1350 };
const MIME_TYPE = 'image/png';

/**
 * Returns the mutations `save` and `share`, which export the view in `graphicRef`.
 * Both work offline. `save.data.isDenied` reports a refused gallery permission.
 */
export function useGraphicExport(graphicRef, templateId) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { viewCapture, permissions, gallery, share, files, crashReporter } =
    useAdapters();

  // The user already has the picture, so a failed upload is not shown.
  const record = useMutation({
    async mutationFn(uri) {
      const file = { uri, name: 'graphic.png', type: MIME_TYPE };
      return recordShareGraphic(templateId, await files.toUploadFile(file));
    },
    ...INLINE_ERRORS,
  });

  async function saveGraphic() {
    const isDenied = (await permissions.request('gallery')) !== 'granted';
    if (!isDenied) {
      const uri = await viewCapture.capture(graphicRef, GRAPHIC_PIXELS);
      await gallery.saveImage(uri);
      showToast(t('me.shareGraphic.saved'));
      record.mutate(uri);
    }
    return { isDenied };
  }

  async function shareGraphic() {
    const uri = await viewCapture.capture(graphicRef, GRAPHIC_PIXELS);
    const title = t('me.shareGraphic.title');
    if (await share.shareFile({ uri, mimeType: MIME_TYPE, title })) {
      record.mutate(uri);
    }
  }

  function onError(error) {
    crashReporter.reportError(error);
    showToast(t('me.shareGraphic.failed'), 'error');
  }

  return {
    save: useMutation({ mutationFn: saveGraphic, onError, ...INLINE_ERRORS }),
    share: useMutation({ mutationFn: shareGraphic, onError, ...INLINE_ERRORS }),
  };
}
