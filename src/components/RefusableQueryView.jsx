import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isRejection } from '../services/apiError';
import { tones } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';

export function isRefused(query) {
  return Boolean(query.error) && isRejection(query.error);
}

/**
 * A `QueryView` that explains a refusal, which no retry can change, under `refusalTitle`.
 * `refusalAction` replaces the button that goes back.
 */
export function RefusableQueryView({
  refusalTitle,
  refusalAction,
  ...viewProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isRefused(viewProps.query)) {
    return <QueryView {...viewProps} />;
  }
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone={tones.neutral}
      title={refusalTitle}
      body={getErrorMessage(viewProps.query.error)}
      action={
        refusalAction ?? {
          label: t('common.goBack'),
          onPress: () => navigation.goBack(),
        }
      }
    />
  );
}
