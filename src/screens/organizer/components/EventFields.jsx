import { useTranslation } from 'react-i18next';

import { FormTextField, Row, SectionHeader } from '../../../components';
import { i18n } from '../../../i18n';
import { getRequestLimit } from '../../../services/apiLimits';
import { parseCoordinates, parseMeetingPoints } from '../../../utils/eventForm';
import { createEmailRules } from '../../../utils/forms';
import { getNextDate } from '../../../utils/time';
import { FormDateTimeField } from './FormDateTimeField';
import { FormTimeZoneField } from './FormTimeZoneField';

const getLimit = fieldName => getRequestLimit('EventUpdate', fieldName);

function createAfterRules(earlierName) {
  return {
    validate: (value, values) =>
      value > values[earlierName] ||
      i18n.t(`organizer.event.after.${earlierName}`),
  };
}

function validateCoordinates(text) {
  const isValid = !text.trim() || parseCoordinates(text) !== null;
  return isValid || i18n.t('organizer.event.invalidCoordinates');
}

function validateMeetingPoints(text) {
  const { length } = parseMeetingPoints(text);
  const maxCount = getLimit('meetingPoints');
  return (
    (length > 0 && length <= maxCount) ||
    i18n.t('organizer.event.invalidMeetingPoints', { maxCount })
  );
}

export function EventFields({ form }) {
  const { t } = useTranslation();
  const bindField = name => ({
    control: form.control,
    name,
    label: t(`organizer.event.fields.${name}`),
    hint: t(`organizer.event.hints.${name}`, ''),
  });
  const bindText = name => ({ ...bindField(name), maxLength: getLimit(name) });

  function suggestSecondDay(firstDay) {
    if (form.getValues('secondDay') <= firstDay) {
      form.setValue('secondDay', getNextDate(firstDay), { shouldDirty: true });
    }
  }

  return (
    <>
      <FormTextField {...bindText('name')} isRequired />
      <SectionHeader title={t('organizer.event.when')} />
      <Row gap="md">
        <FormDateTimeField
          {...bindField('firstDay')}
          mode="date"
          rules={{ deps: 'secondDay' }}
          onPick={suggestSecondDay}
        />
        <FormDateTimeField
          {...bindField('secondDay')}
          mode="date"
          rules={createAfterRules('firstDay')}
        />
      </Row>
      <Row gap="md">
        <FormDateTimeField
          {...bindField('opensAt')}
          mode="time"
          rules={{ deps: 'closesAt' }}
        />
        <FormDateTimeField
          {...bindField('closesAt')}
          mode="time"
          rules={createAfterRules('opensAt')}
        />
      </Row>
      <FormTimeZoneField {...bindField('timeZone')} />

      <SectionHeader title={t('organizer.event.where')} />
      <FormTextField {...bindText('venueName')} isRequired />
      <FormTextField {...bindText('venueAddress')} />
      <FormTextField
        {...bindField('coordinates')}
        placeholder="52.5219, 13.3655"
        keyboardType="numbers-and-punctuation"
        rules={{ validate: validateCoordinates }}
      />
      <FormTextField
        {...bindField('meetingPoints')}
        multiline
        rules={{ validate: validateMeetingPoints }}
      />

      <SectionHeader title={t('organizer.event.forParticipants')} />
      <FormTextField
        {...bindField('supportEmail')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        rules={createEmailRules()}
      />
      <FormTextField {...bindText('codeOfConduct')} multiline />
      <FormTextField {...bindText('privacyText')} multiline />
    </>
  );
}
