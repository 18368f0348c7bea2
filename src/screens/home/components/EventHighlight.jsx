import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, HeroCard, Row, Tag } from '../../../components';
import { useEvent, useEventTime } from '../../../hooks/useEvent';
import { colors, spacing, tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';

/** The hero card outside session hours: before, between and after the event's days. */
export function EventHighlight({ phase, dayCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const eventTime = useEventTime();

  function openNextStep() {
    if (phase === 'after') {
      navigation.navigate('MySchedule');
    } else {
      navigation.navigate('Agenda', phase === 'between' ? { day: 2 } : {});
    }
  }

  return (
    <HeroCard>
      <Row>
        <Tag
          label={t(`home.${phase}.tag`, { count: dayCount })}
          tone={tones.onAccent}
        />
      </Row>
      <AppText role="heading" variant="heading" color={colors.onAccent}>
        {t(`home.${phase}.title`, { name: event.name, time: event.opensAt })}
      </AppText>
      <AppText variant="secondary" color={colors.onAccent}>
        {joinDetails(eventTime.formatDateRange(), event.venueName)}
      </AppText>
      <Button
        variant="light"
        isCompact
        label={t(`home.${phase}.action`)}
        style={styles.action}
        onPress={openNextStep}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
