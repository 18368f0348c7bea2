import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipGroup,
  FieldFrame,
  FormTextField,
} from '../../../components';
import { getRequestLimit } from '../../../services/apiLimits';

const CUSTOM_CHOICE = '';

/** Until the user chooses, the first of `places` applies. */
function resolveChoice(placeChoice, places) {
  return placeChoice ?? places[0] ?? CUSTOM_CHOICE;
}

/** Returns the meeting point that the form values `placeChoice` and `customPlace` describe. */
export function getChosenPlace({ placeChoice, customPlace }, places) {
  const choice = resolveChoice(placeChoice, places);
  return choice === CUSTOM_CHOICE ? customPlace : choice;
}

/** One of the suggested `places`, or a typed one. */
export function PlaceField({ control, places }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'placeChoice' });
  const choice = resolveChoice(field.value, places);
  const label = t('networking.request.place');

  return (
    <>
      {places.length > 0 && (
        <FieldFrame label={label}>
          <ChipGroup role="radiogroup" aria-label={label}>
            {[...places, CUSTOM_CHOICE].map(place => (
              <Chip
                key={place}
                role="radio"
                label={place || t('networking.request.elsewhere')}
                isSelected={place === choice}
                onPress={() => field.onChange(place)}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      )}
      {choice === CUSTOM_CHOICE && (
        <FormTextField
          control={control}
          name="customPlace"
          label={t('networking.request.customPlace')}
          isRequired
          maxLength={getRequestLimit('MeetingRequest', 'place')}
        />
      )}
    </>
  );
}
