import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Header, ScrollScreen } from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import {
  useCurrentUser,
  useIsUploadingPhoto,
  useUpdateProfile,
} from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../theme';
import { showFieldErrors } from '../../utils/forms';
import {
  DetailFields,
  getProfileValues,
  InterestFields,
  PrivacyFields,
} from './components/ProfileFields';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const isUploadingPhoto = useIsUploadingPhoto();
  const form = useForm({ defaultValues: getProfileValues(user) });
  const allowLeaving = useDiscardGuard(
    form.formState.isDirty || isUploadingPhoto,
  );

  const saveProfile = form.handleSubmit(profile =>
    updateProfile.mutate(profile, {
      onSuccess() {
        showToast(t('auth.profile.saved'));
        allowLeaving();
        navigation.goBack();
      },
      onError: error => showFieldErrors(form, error),
    }),
  );

  return (
    <ScrollScreen
      header={<Header title={t('auth.profile.title')} />}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('common.save')}
          disabled={isUploadingPhoto}
          isBusy={updateProfile.isPending}
          onPress={saveProfile}
        />
      }
    >
      <DetailFields control={form.control} role={user.role} />
      <InterestFields control={form.control} />
      <PrivacyFields control={form.control} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
});
