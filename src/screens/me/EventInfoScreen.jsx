import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import {
  AppText,
  Card,
  Header,
  HeroCard,
  ListGroup,
  ListRow,
  Logo,
  ScrollScreen,
} from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useEvent, useEventTime } from '../../hooks/useEvent';
import { colors } from '../../theme';

/** Returns "New York" for "America/New_York". */
function getTimeZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replace(/_/g, ' ');
}

export function EventInfoScreen() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const event = useEvent();
  const eventTime = useEventTime();

  function composeSupportMail() {
    Linking.openURL(`mailto:${event.supportEmail}`).catch(() =>
      showToast(
        t('me.eventInfo.noMailApp', { email: event.supportEmail }),
        'warning',
      ),
    );
  }

  return (
    <ScrollScreen header={<Header title={t('me.eventInfo.title')} />}>
      <HeroCard gap="xs">
        <Logo size={44} />
        <AppText role="heading" variant="title" color={colors.onAccent}>
          {event.name}
        </AppText>
        <AppText color={colors.onAccent}>{eventTime.formatDateRange()}</AppText>
      </HeroCard>
      <ListGroup>
        <ListRow
          icon="location-outline"
          label={event.venueName}
          hint={event.venueAddress}
        />
        <ListRow
          icon="time-outline"
          label={t('me.eventInfo.hours', {
            opensAt: event.opensAt,
            closesAt: event.closesAt,
          })}
          hint={t('me.eventInfo.timeZone', {
            city: getTimeZoneCity(event.timeZone),
          })}
        />
        <ListRow
          icon="mail-outline"
          label={t('me.eventInfo.support')}
          hint={event.supportEmail}
          onPress={composeSupportMail}
        />
      </ListGroup>
      <PolicyCard
        title={t('me.eventInfo.codeOfConduct')}
        text={event.codeOfConduct}
      />
      <PolicyCard title={t('me.eventInfo.privacy')} text={event.privacyText} />
    </ScrollScreen>
  );
}

function PolicyCard({ title, text }) {
  return text ? (
    <Card>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <AppText variant="bodySmall" selectable>
        {text}
      </AppText>
    </Card>
  ) : null;
}
