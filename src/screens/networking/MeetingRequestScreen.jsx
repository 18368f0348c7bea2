import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSkeleton,
  FormTextField,
  Header,
  isRefused,
  Notice,
  PersonCard,
  RefusableQueryView,
  ScrollScreen,
} from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEventTime } from '../../hooks/useEvent';
import { useMeetingOptions, useRequestMeeting } from '../../hooks/useMeetings';
import { useNow } from '../../hooks/useNow';
import { getRequestLimit } from '../../services/apiLimits';
import { tones } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { hasStarted } from '../../utils/time';
import { getChosenPlace, PlaceField } from './components/PlaceField';
import { SlotPicker } from './components/SlotPicker';

const DEFAULT_VALUES = {
  start: null,
  placeChoice: null,
  customPlace: '',
  note: '',
};

export function MeetingRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const { showToast } = useFeedback();
  const { format } = useEventTime();
  const now = useNow();
  const query = useMeetingOptions(userId);
  const request = useRequestMeeting();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(
    Boolean(dirtyFields.note || dirtyFields.customPlace),
  );

  const options = query.data;
  const slots = options?.slots.filter(slot => !hasStarted(slot, now));
  const start = useWatch({ control, name: 'start' });
  const selectedSlot = slots?.find(slot => slot.start === start);

  function selectSlot(slot) {
    request.reset();
    form.setValue('start', slot.start);
  }

  const sendRequest = form.handleSubmit(values => {
    const place = getChosenPlace(values, options.places);
    request.mutate(
      { inviteeId: userId, start, place, note: values.note },
      {
        onSuccess() {
          showToast(
            t('networking.request.sent', { name: options.invitee.name }),
          );
          allowLeaving();
          navigation.popTo('MyMeetings');
        },
      },
    );
  });

  const footer = (
    <>
      {request.error && (
        <Notice
          icon="alert-circle-outline"
          tone={tones.danger}
          message={getErrorMessage(request.error)}
        />
      )}
      <Button
        label={
          selectedSlot
            ? t('networking.request.submit', {
                time: format(start, 'ddd HH:mm'),
              })
            : t('networking.request.chooseTime')
        }
        disabled={!selectedSlot}
        isBusy={request.isPending}
        onPress={sendRequest}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<Header title={t('networking.request.title')} />}
      footer={options && !isRefused(query) && footer}
      offlineMessage={t('common.offline')}
    >
      <RefusableQueryView
        query={query}
        skeleton={<FormSkeleton />}
        refusalTitle={t('networking.request.unavailable')}
      >
        {({ invitee, places }) => (
          <>
            <PersonCard person={invitee} />
            <SlotPicker
              slots={slots}
              selectedSlot={selectedSlot}
              onSelect={selectSlot}
            />
            <PlaceField control={control} places={places} />
            <FormTextField
              control={control}
              name="note"
              label={t('networking.request.note')}
              placeholder={t('networking.request.notePlaceholder')}
              maxLength={getRequestLimit('MeetingRequest', 'note')}
              multiline
            />
          </>
        )}
      </RefusableQueryView>
    </ScrollScreen>
  );
}
