import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Column,
  FieldError,
  ProgressBar,
  Row,
  ScrollScreen,
} from '../../components';
import { useAuth } from '../../contexts/AuthContext';
import {
  useCompleteOnboarding,
  useCurrentUser,
  useIsUploadingPhoto,
} from '../../hooks/useAccount';
import { useBackButton } from '../../hooks/useBackButton';
import { useCategories } from '../../hooks/useEvent';
import { spacing } from '../../theme';
import { showFieldErrors } from '../../utils/forms';
import { ConductField } from './components/ConductField';
import {
  DetailFields,
  getProfileValues,
  InterestFields,
  PrivacyFields,
} from './components/ProfileFields';

const FIELD_NAMES_BY_STEP = {
  details: ['photoUrl', 'name', 'title', 'company', 'bio'],
  interests: ['seekCategoryIds', 'offerCategoryIds'],
};

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const user = useCurrentUser();
  const hasCategories = useCategories().length > 0;
  const completeOnboarding = useCompleteOnboarding();
  const isUploadingPhoto = useIsUploadingPhoto();
  const form = useForm({
    defaultValues: { ...getProfileValues(user), acceptsCodeOfConduct: false },
  });
  const { control } = form;
  const [stepIndex, setStepIndex] = useState(0);

  const steps = ['details', hasCategories && 'interests', 'privacy'].filter(
    Boolean,
  );
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackButton(stepIndex > 0, showPreviousStep);

  function showInvalidStep(error) {
    const invalidIndex = steps.findIndex(stepName =>
      FIELD_NAMES_BY_STEP[stepName]?.some(name => error.fields?.[name]),
    );
    if (invalidIndex !== -1) {
      setStepIndex(invalidIndex);
    }
    showFieldErrors(form, error);
  }

  const submitStep = form.handleSubmit(profile =>
    isLastStep
      ? completeOnboarding.mutate(profile, { onError: showInvalidStep })
      : setStepIndex(stepIndex + 1),
  );

  return (
    <ScrollScreen
      key={step}
      contentStyle={styles.content}
      footer={
        <>
          {/* In the footer, because the switch can be outside the viewport. */}
          <FieldError
            message={
              isLastStep && form.formState.errors.acceptsCodeOfConduct?.message
            }
          />
          <Row>
            <Button
              variant="neutral"
              label={t(stepIndex > 0 ? 'common.back' : 'common.signOut')}
              onPress={stepIndex > 0 ? showPreviousStep : signOut}
            />
            <Button
              fills
              label={t(`auth.onboarding.${isLastStep ? 'finish' : 'continue'}`)}
              disabled={isUploadingPhoto}
              isBusy={completeOnboarding.isPending}
              onPress={submitStep}
            />
          </Row>
        </>
      }
    >
      <Column gap="sm">
        <AppText variant="overline">
          {t('auth.onboarding.step', {
            step: stepIndex + 1,
            stepCount: steps.length,
          })}
        </AppText>
        <ProgressBar fraction={(stepIndex + 1) / steps.length} />
      </Column>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t(`auth.onboarding.${step}Title`)}
        </AppText>
        <AppText>{t(`auth.onboarding.${step}Body`)}</AppText>
      </Column>
      {step === 'details' && (
        <DetailFields control={control} role={user.role} />
      )}
      {step === 'interests' && <InterestFields control={control} />}
      {step === 'privacy' && (
        <>
          <PrivacyFields control={control} />
          <ConductField control={control} />
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
});
