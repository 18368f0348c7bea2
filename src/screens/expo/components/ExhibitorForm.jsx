import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormCategoryField,
  FormPhotoField,
  FormTextField,
  Header,
} from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useIsUploadingPhoto } from '../../../hooks/useAccount';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { getRequestLimit } from '../../../services/apiLimits';
import {
  getExhibitorChanges,
  getExhibitorFormValues,
  splitProducts,
} from '../../../utils/exhibitorForm';
import { EditorScreen } from '../../organizer/components/EditorScreen';
import { DeleteExhibitorButton } from './DeleteExhibitorButton';
import { ExhibitorLogo } from './ExhibitorLogo';
import { StaffField } from './StaffField';

const getLimit = fieldName => getRequestLimit('ExhibitorUpdate', fieldName);

/** Returns the 1-based number of the first product that the server refused, if any. */
function findInvalidProductNumber({ fields = {} }) {
  const path = Object.keys(fields).find(key => key.startsWith('products.'));
  return path && Number(path.split('.')[1]) + 1;
}

/**
 * The screen that edits `exhibitor`, or a new one, and sends the changed fields to `mutation`.
 * `isOrganizer` adds the name, the stand number, the team of `exhibitorId` and deletion.
 */
export function ExhibitorForm({
  title,
  exhibitorId,
  exhibitor,
  mutation,
  isOrganizer,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const form = useForm({ defaultValues: getExhibitorFormValues(exhibitor) });
  const { control } = form;
  const { isDirty, defaultValues } = form.formState;
  const isUploadingLogo = useIsUploadingPhoto();
  const allowLeaving = useDiscardGuard(isDirty || isUploadingLogo);
  const name = useWatch({ control, name: 'name' });
  const maxProductCount = getLimit('products');

  function closeForm(message) {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  }

  async function saveValues(values) {
    try {
      const changes = getExhibitorChanges(values, defaultValues);
      const saved = await mutation.mutateAsync(changes);
      closeForm(t('expo.form.saved', { name: saved.name }));
    } catch (error) {
      const number = findInvalidProductNumber(error);
      if (!number) {
        throw error;
      }
      const message = t('expo.form.productTooLong', { number });
      form.setError('products', { message }, { shouldFocus: true });
    }
  }

  return (
    <EditorScreen
      header={<Header title={title} />}
      form={form}
      isSaveDisabled={isUploadingLogo}
      onSave={saveValues}
    >
      <FormPhotoField
        control={control}
        name="logoUrl"
        isLogo
        renderPreview={logoUrl => (
          <ExhibitorLogo exhibitor={{ name, logoUrl }} size={72} />
        )}
      />
      {isOrganizer && <IdentityFields control={control} />}
      <FormTextField
        control={control}
        name="description"
        label={t('expo.form.description')}
        hint={t('expo.form.descriptionHint')}
        maxLength={getLimit('description')}
        multiline
      />
      <FormTextField
        control={control}
        name="products"
        label={t('expo.detail.products')}
        hint={t('expo.form.productsHint', { count: maxProductCount })}
        rules={{
          validate: text =>
            splitProducts(text).length <= maxProductCount ||
            t('expo.form.tooManyProducts', { count: maxProductCount }),
        }}
        multiline
      />
      <FormCategoryField
        control={control}
        name="categoryIds"
        label={t('expo.form.categories')}
        maxCount={getLimit('categoryIds')}
      />
      {isOrganizer && (
        <StaffField control={control} exhibitorId={exhibitorId} />
      )}
      {isOrganizer && exhibitor && (
        <DeleteExhibitorButton exhibitor={exhibitor} onDeleted={closeForm} />
      )}
    </EditorScreen>
  );
}

function IdentityFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('expo.form.name')}
        isRequired
        maxLength={getLimit('name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="stand"
        label={t('expo.form.stand')}
        hint={t('expo.form.standHint')}
        maxLength={getLimit('stand')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
