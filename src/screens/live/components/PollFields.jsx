import { useState } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  FieldFrame,
  FormTextField,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  OptionSheet,
  Row,
} from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { useNow } from '../../../hooks/useNow';
import { useSessions } from '../../../hooks/useProgramme';
import { getRequestLimit } from '../../../services/apiLimits';
import { colors } from '../../../theme';
import { createTextRules } from '../../../utils/forms';
import { acceptsFeedback } from '../../../utils/questions';
import { joinDetails } from '../../../utils/text';
import { hasEnded } from '../../../utils/time';

const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = getRequestLimit('PollInput', 'options');
const LABEL_RULES = createTextRules({
  isRequired: true,
  maxLength: getRequestLimit('PollOptionInput', 'label'),
});

const normalizeLabel = label => label.trim().toLowerCase();

/** Selects the whole event, or a session that has not ended. */
export function PollSessionField({ control }) {
  const { t } = useTranslation();
  const now = useNow();
  const eventTime = useEventTime();
  const { data: sessions = [] } = useSessions();
  const { field } = useController({ control, name: 'sessionId' });
  const [isOpen, setIsOpen] = useState(false);
  const sessionOptions = sessions
    .filter(
      session =>
        session.id === field.value ||
        (acceptsFeedback(session) && !hasEnded(session, now)),
    )
    .map(({ id, start, title }) => ({
      value: id,
      label: joinDetails(eventTime.format(start, 'ddd HH:mm'), title),
    }));
  const options = [
    { value: null, label: t('live.polls.wholeEvent') },
    ...sessionOptions,
  ];

  return (
    <FieldFrame label={t('live.editor.session')}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          label={options.find(option => option.value === field.value)?.label}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <OptionSheet
          title={t('live.editor.session')}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function PollOptionFields({ control, isFrozen }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'options',
  });
  const canRemove = !isFrozen && fields.length > MIN_OPTION_COUNT;

  const createRules = index => ({
    validate: {
      length: LABEL_RULES.validate,
      distinct: (label, { options }) =>
        options
          .slice(0, index)
          .every(
            other => normalizeLabel(other.label) !== normalizeLabel(label),
          ) || t('live.editor.duplicateOption'),
    },
  });

  return (
    <>
      {isFrozen && (
        <Notice
          icon="lock-closed-outline"
          message={t('errors.poll_options_frozen')}
        />
      )}
      {fields.map(({ id }, index) => (
        <Row key={id} gap="xs" style={styles.option}>
          <FormTextField
            control={control}
            name={`options.${index}.label`}
            label={t('live.editor.option', { number: index + 1 })}
            rules={createRules(index)}
            readOnly={isFrozen}
            style={styles.field}
          />
          {canRemove && (
            <IconButton
              icon="remove-circle-outline"
              color={colors.secondary}
              label={t('live.editor.removeOption', { number: index + 1 })}
              style={styles.removeButton}
              onPress={() => remove(index)}
            />
          )}
        </Row>
      ))}
      {!isFrozen && fields.length < MAX_OPTION_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('live.editor.addOption')}
          onPress={() => append({ label: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'flex-start' },
  field: { flex: 1 },
  // Clears the field's label.
  removeButton: { marginTop: 29 },
});
