import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  SwitchRow,
} from '../../../components';
import { useEvent } from '../../../hooks/useEvent';

export function ConductField({ control }) {
  const { t } = useTranslation();
  const codeOfConduct = useEvent()?.codeOfConduct;
  const [isReading, setIsReading] = useState(false);
  const { field } = useController({
    control,
    name: 'acceptsCodeOfConduct',
    rules: { required: t('auth.onboarding.conductRequired') },
  });
  const closeSheet = () => setIsReading(false);

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="shield-checkmark-outline"
          label={t('auth.onboarding.acceptConduct')}
          value={field.value}
          onChange={field.onChange}
        />
        {Boolean(codeOfConduct) && (
          <ListRow
            icon="document-text-outline"
            label={t('auth.onboarding.readConduct')}
            onPress={() => setIsReading(true)}
          />
        )}
      </ListGroup>
      {isReading && (
        <BottomSheet
          title={t('auth.onboarding.conductTitle')}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <AppText>{codeOfConduct}</AppText>
        </BottomSheet>
      )}
    </>
  );
}
