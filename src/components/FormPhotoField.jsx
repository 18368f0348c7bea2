import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useUploadPhoto } from '../hooks/useAccount';
import { Button } from './Button';
import { FieldError } from './FieldFrame';
import { Column, Row } from './Layout';
import { Notice } from './Notice';

/**
 * Picks and uploads an image, and holds its URL. A failed upload keeps the
 * previous one. `renderPreview(url)` draws the current image.
 */
export function FormPhotoField({ control, name, isLogo, renderPreview }) {
  const { t } = useTranslation();
  const { permissions, photoPicker } = useAdapters();
  const { showError } = useFeedback();
  const { field, fieldState } = useController({ control, name });
  const upload = useUploadPhoto();
  const [isDenied, setIsDenied] = useState(false);

  async function choosePhoto() {
    const isGranted = (await permissions.request('photos')) === 'granted';
    setIsDenied(!isGranted);
    const file = isGranted && (await photoPicker.pickPhoto());
    if (file) {
      upload.mutate(file, {
        onSuccess: ({ photoUrl }) => field.onChange(photoUrl),
      });
    }
  }

  return (
    <Column gap="md">
      <Row gap="gutter">
        {renderPreview(field.value)}
        <Column fills>
          <Row wraps>
            <Button
              variant="secondary"
              isCompact
              icon="image-outline"
              label={t(field.value ? 'common.changePhoto' : 'common.addPhoto', {
                context: isLogo ? 'logo' : undefined,
              })}
              isBusy={upload.isPending}
              onPress={() => choosePhoto().catch(showError)}
            />
            {Boolean(field.value) && (
              <Button
                variant="dangerText"
                isCompact
                label={t('common.removePhoto')}
                onPress={() => field.onChange(null)}
              />
            )}
          </Row>
        </Column>
      </Row>
      <FieldError message={fieldState.error && t('common.photoRejected')} />
      {isDenied && (
        <Notice
          message={t('common.photosDenied')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
    </Column>
  );
}
