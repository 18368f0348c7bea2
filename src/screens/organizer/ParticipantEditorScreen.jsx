import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSkeleton, FormTextField, Header } from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  useParticipant,
  useSaveParticipant,
} from '../../hooks/useParticipants';
import { getRequestLimit } from '../../services/apiLimits';
import { createEmailRules } from '../../utils/forms';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { ROLES } from '../../utils/roles';
import { EditorScreen } from './components/EditorScreen';
import { FormChoiceField } from './components/FormChoiceField';
import { ItemQueryScreen } from './components/ItemQueryScreen';

/** Edits the registration of `userId`, or adds a walk-in whose name or e-mail is `searchText`. */
export function ParticipantEditorScreen({ route }) {
  const { t } = useTranslation();
  const { userId, searchText = '' } = route.params ?? {};
  const query = useParticipant(userId);
  const header = (
    <Header
      title={t(`organizer.participant.${userId ? 'editTitle' : 'newTitle'}`)}
    />
  );
  return userId && !query.data ? (
    <ItemQueryScreen
      header={header}
      query={query}
      skeleton={<FormSkeleton />}
    />
  ) : (
    <ParticipantEditor
      header={header}
      participant={query.data}
      searchText={searchText}
    />
  );
}

function getParticipantValues(participant, searchText = '') {
  const isEmail = searchText.includes('@');
  return {
    name: participant?.name ?? (isEmail ? '' : searchText),
    email: participant?.email ?? (isEmail ? searchText : ''),
    title: participant?.title ?? '',
    company: participant?.company ?? '',
    role: participant?.role ?? 'attendee',
  };
}

function ParticipantEditor({ header, participant, searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useFeedback();
  const saveParticipant = useSaveParticipant(participant?.id);
  const form = useForm({
    defaultValues: getParticipantValues(participant, searchText),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const hasEmail = Boolean(participant?.email);

  const confirmOrganizerRole = name =>
    requestConfirmation({
      title: t('organizer.participant.promoteTitle', { name }),
      body: t('organizer.participant.promoteBody'),
      confirmLabel: t('organizer.participant.promoteConfirm'),
    });

  async function saveValues(values) {
    const initialValues = participant
      ? form.formState.defaultValues
      : getParticipantValues();
    const changes = pickChangedFields(initialValues, {
      ...values,
      email: values.email.trim(),
    });
    if (
      changes.role === 'organizer' &&
      !(await confirmOrganizerRole(values.name))
    ) {
      return;
    }
    const { id: userId } = await saveParticipant.mutateAsync(changes);
    showToast(t('organizer.participant.saved'));
    allowLeaving();
    // Replaces this screen for a walk-in, whose badge is printed next.
    navigation.popTo('OrganizerParticipant', { userId });
  }

  const validateEmail = email =>
    (!hasEmail && !email.trim()) || createEmailRules().validate(email);
  const bindField = name => ({
    control: form.control,
    name,
    label: t(`organizer.participant.fields.${name}`),
  });
  const bindText = name => ({
    ...bindField(name),
    maxLength: getRequestLimit('ParticipantUpdate', name),
    autoCapitalize: 'words',
    autoCorrect: false,
  });

  return (
    <EditorScreen header={header} form={form} onSave={saveValues}>
      <FormTextField {...bindText('name')} isRequired />
      <FormTextField
        {...bindText('email')}
        hint={t(
          `organizer.participant.${hasEmail ? 'emailChangeHint' : 'emailOptionalHint'}`,
        )}
        inputMode="email"
        autoCapitalize="none"
        rules={{ validate: validateEmail }}
      />
      <FormTextField {...bindText('title')} />
      <FormTextField {...bindText('company')} />
      <FormChoiceField
        {...bindField('role')}
        hint={t('organizer.participant.roleHint')}
        values={ROLES}
        getLabel={role => t(`common.roles.${role}`)}
      />
    </EditorScreen>
  );
}
