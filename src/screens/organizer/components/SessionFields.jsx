import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipScroller,
  Column,
  FormTextField,
  Notice,
  Row,
} from '../../../components';
import { useEvent, useEventTime } from '../../../hooks/useEvent';
import { useSessions } from '../../../hooks/useProgramme';
import { getRequestLimit } from '../../../services/apiLimits';
import { listDistinct } from '../../../utils/collections';
import {
  buildSessionBody,
  findSessionClashes,
  getShiftedEndTime,
} from '../../../utils/sessionForm';
import { EVENT_DAYS } from '../../../utils/time';
import { FormChoiceField } from './FormChoiceField';
import { FormDateTimeField } from './FormDateTimeField';
import { FormSpeakersField } from './FormSpeakersField';

const SESSION_TYPES = ['talk', 'panel', 'workshop', 'break'];
const CAPACITY_PATTERN = /^\s*0*[1-9]\d{0,4}\s*$/;

export function SessionFields({ form, sessionId, status }) {
  const { t } = useTranslation();
  const event = useEvent();
  const eventTime = useEventTime();
  const sessions = useSessions().data ?? [];
  const { control } = form;
  const values = useWatch({ control });
  const clashes = findSessionClashes(sessions, {
    ...buildSessionBody(event, values),
    id: sessionId,
    status,
  });

  const bindField = name => ({
    control,
    name,
    label: t(`organizer.session.fields.${name}`),
  });
  const bindText = name => ({
    ...bindField(name),
    maxLength: getRequestLimit('SessionUpdate', name),
  });

  function keepDuration(startTime) {
    form.setValue('endTime', getShiftedEndTime(values, startTime), {
      shouldDirty: true,
    });
  }

  function validateEnd(_endTime, currentValues) {
    const { start, end } = buildSessionBody(event, currentValues);
    // An imported session may end later in the night than these fields can express.
    const isUnchanged = ['day', 'startTime', 'endTime'].every(
      name => currentValues[name] === form.formState.defaultValues[name],
    );
    return start < end || isUnchanged || t('organizer.session.endBeforeStart');
  }

  const validateCapacity = text =>
    CAPACITY_PATTERN.test(text) || t('organizer.session.invalidCapacity');

  const renderSuggestedField = name => (
    <Column gap="xs">
      <FormTextField {...bindText(name)} />
      <ChipScroller>
        {listDistinct(sessions.map(session => session[name])).map(value => (
          <Chip
            key={value}
            role="radio"
            label={value}
            isSelected={value === values[name]}
            onPress={() => form.setValue(name, value, { shouldDirty: true })}
          />
        ))}
      </ChipScroller>
    </Column>
  );

  return (
    <>
      <FormTextField
        {...bindText('title')}
        isRequired
        multiline
        submitBehavior="blurAndSubmit"
      />
      <FormChoiceField
        {...bindField('type')}
        values={SESSION_TYPES}
        getLabel={type => t(`organizer.session.types.${type}`)}
      />
      {values.type === 'workshop' && (
        <FormTextField
          {...bindField('capacity')}
          inputMode="numeric"
          rules={{ validate: validateCapacity }}
        />
      )}
      <FormChoiceField
        {...bindField('day')}
        values={EVENT_DAYS}
        getLabel={eventTime.formatDayLabel}
      />
      <Row gap="md">
        <FormDateTimeField
          {...bindField('startTime')}
          mode="time"
          rules={{ deps: 'endTime' }}
          onPick={keepDuration}
        />
        <FormDateTimeField
          {...bindField('endTime')}
          mode="time"
          rules={{ validate: validateEnd }}
        />
      </Row>
      {renderSuggestedField('room')}
      <ClashNotices clashes={clashes.filter(clash => !clash.speaker)} />
      <FormSpeakersField {...bindField('speakers')} />
      <ClashNotices clashes={clashes.filter(clash => clash.speaker)} />
      {renderSuggestedField('track')}
      <FormTextField {...bindText('description')} multiline />
    </>
  );
}

function ClashNotices({ clashes }) {
  const { t } = useTranslation();
  const { formatInterval } = useEventTime();
  return clashes.map(({ other, speaker }) => (
    <Notice
      key={`${other.id}:${speaker?.id}`}
      icon="warning-outline"
      message={t(`organizer.session.clash.${speaker ? 'speaker' : 'room'}`, {
        name: speaker?.name ?? other.room,
        title: other.title,
        time: formatInterval(other),
      })}
    />
  ));
}
