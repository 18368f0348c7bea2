import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  FormCategoryField,
  FormPhotoField,
  FormSwitchRow,
  FormTextField,
  ListGroup,
  Row,
  Tag,
} from '../../../components';
import { getRequestLimit } from '../../../services/apiLimits';

const getLimit = fieldName => getRequestLimit('ProfileUpdate', fieldName);

/** Returns the form values for the editable part of `user`. */
export function getProfileValues(user) {
  return {
    photoUrl: user.photoUrl,
    name: user.name,
    title: user.title,
    company: user.company,
    bio: user.bio,
    offerCategoryIds: user.offerCategoryIds,
    seekCategoryIds: user.seekCategoryIds,
    networkingOptIn: user.networkingOptIn,
    shareEmailWithExhibitors: user.shareEmailWithExhibitors,
  };
}

export function DetailFields({ control, role }) {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });
  return (
    <>
      <FormPhotoField
        control={control}
        name="photoUrl"
        renderPreview={photoUrl => (
          <Avatar person={{ name, photoUrl }} size={80} />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('auth.profile.name')}
        isRequired
        maxLength={getLimit('name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="title"
        label={t('auth.profile.jobTitle')}
        maxLength={getLimit('title')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="company"
        label={t('auth.profile.company')}
        maxLength={getLimit('company')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('auth.profile.bio')}
        placeholder={t('auth.profile.bioPlaceholder')}
        maxLength={getLimit('bio')}
        multiline
      />
      <Row isSpread>
        <AppText variant="control">{t('auth.profile.role')}</AppText>
        <Tag label={t(`common.roles.${role}`)} />
      </Row>
    </>
  );
}

export function InterestFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormCategoryField
        control={control}
        name="seekCategoryIds"
        label={t('auth.profile.seek')}
        maxCount={getLimit('seekCategoryIds')}
      />
      <FormCategoryField
        control={control}
        name="offerCategoryIds"
        label={t('auth.profile.offer')}
        maxCount={getLimit('offerCategoryIds')}
      />
    </>
  );
}

export function PrivacyFields({ control }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <FormSwitchRow
        control={control}
        name="networkingOptIn"
        icon="people-outline"
        label={t('auth.profile.networking')}
        hint={t('auth.profile.networkingHint')}
      />
      <FormSwitchRow
        control={control}
        name="shareEmailWithExhibitors"
        icon="mail-outline"
        label={t('auth.profile.shareEmail')}
        hint={t('auth.profile.shareEmailHint')}
      />
    </ListGroup>
  );
}
