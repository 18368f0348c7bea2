import { useTranslation } from 'react-i18next';

import { AppText, HeroCard, ProgressBar } from '../../../components';
import { colors } from '../../../theme';

const SETUP_STEPS = ['event', 'programme', 'participants'];

/** Introduces `step`, one of `SETUP_STEPS`. `children` are its actions. */
export function SetupProgress({ step, children }) {
  const { t } = useTranslation();
  const stepNumber = SETUP_STEPS.indexOf(step) + 1;
  const stepCount = SETUP_STEPS.length;
  return (
    <HeroCard gap="md">
      <AppText variant="overline" color={colors.onAccent}>
        {t('organizer.setup.step', { stepNumber, stepCount })}
      </AppText>
      <ProgressBar
        fraction={stepNumber / stepCount}
        color={colors.onAccent}
        trackColor={colors.onAccentTrack}
      />
      <AppText role="heading" variant="heading" color={colors.onAccent}>
        {t(`organizer.setup.${step}.title`)}
      </AppText>
      <AppText variant="bodySmall" color={colors.onAccent}>
        {t(`organizer.setup.${step}.body`)}
      </AppText>
      {children}
    </HeroCard>
  );
}
