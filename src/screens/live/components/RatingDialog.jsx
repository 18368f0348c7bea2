import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  Column,
  FieldError,
  FormTextField,
} from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useMyRating, useRateSession } from '../../../hooks/useRatings';
import { getRequestLimit } from '../../../services/apiLimits';
import { getErrorMessage } from '../../../utils/errorMessages';
import { StarInput } from './Stars';

/** A sheet, open while it is mounted, that creates or edits the user's rating of `session`. */
export function RatingDialog({ session, initialStars, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const confirmDiscard = useConfirmDiscard();
  const rating = useMyRating(session.id);
  const rateSession = useRateSession(session.id);
  const { control, formState, handleSubmit } = useForm({
    values: {
      stars: initialStars ?? rating?.stars ?? 0,
      comment: rating?.comment ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: stars } = useController({ control, name: 'stars' });
  const hasUnsavedComment = formState.dirtyFields.comment;

  const saveRating = handleSubmit(values =>
    rateSession.mutate(values, {
      onSuccess() {
        onClose();
        showToast(t('live.ratings.saved'));
      },
    }),
  );

  async function closeDialog() {
    if (!hasUnsavedComment || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={t('live.ratings.title')}
      onClose={closeDialog}
      footer={
        <>
          <FieldError
            message={rateSession.error && getErrorMessage(rateSession.error)}
            isCentered
          />
          <Button
            label={rating ? t('live.ratings.update') : t('live.ratings.submit')}
            disabled={!stars.value}
            isBusy={rateSession.isPending}
            onPress={saveRating}
          />
        </>
      }
    >
      <AppText variant="bodySmall" numberOfLines={2}>
        {session.title}
      </AppText>
      <Column gap="xs">
        <StarInput size={40} value={stars.value} onChange={stars.onChange} />
        <AppText variant="control" isCentered>
          {t(`live.ratings.words.${stars.value}`)}
        </AppText>
      </Column>
      <FormTextField
        control={control}
        name="comment"
        label={t('live.ratings.comment')}
        hint={t('live.ratings.unnamedHint')}
        maxLength={getRequestLimit('RatingInput', 'comment')}
        multiline
      />
    </BottomSheet>
  );
}
