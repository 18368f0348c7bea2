import { useTranslation } from 'react-i18next';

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
import { useComposeMail } from '../../hooks/useComposeMail';
import { useEvent, useEventTime } from '../../hooks/useEvent';
import { colors } from '../../theme';

/** Returns "New York" for "America/New_York". */
function getTimeZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replace(/_/g, ' ');
}

export function EventInfoScreen() {
  const { t } = useTranslation();
  const composeMail = useComposeMail();
  const event = useEvent();
  const eventTime = useEventTime();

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
          onPress={() => composeMail(event.supportEmail)}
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
