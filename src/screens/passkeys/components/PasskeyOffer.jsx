import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  IconTile,
  Row,
} from '../../../components';
import { useAddPasskey, usePasskeyOffer } from '../../../hooks/usePasskeys';

/** Offers a first passkey. Renders nothing once the user has one or has declined. */
export function PasskeyOffer() {
  const { t } = useTranslation();
  const { isDue, dismissOffer } = usePasskeyOffer();
  const addPasskey = useAddPasskey();

  if (!isDue) {
    return null;
  }
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon="finger-print" size={44} />
        <Column fills>
          <AppText role="heading" variant="cardTitle">
            {t('passkeys.offerTitle')}
          </AppText>
          <AppText variant="secondary">{t('passkeys.offerBody')}</AppText>
        </Column>
      </Row>
      <Row>
        <Button
          variant="neutral"
          isCompact
          fills
          label={t('passkeys.offerDismiss')}
          onPress={() => dismissOffer()}
        />
        <Button
          variant="secondary"
          isCompact
          fills
          label={t('passkeys.add')}
          isBusy={addPasskey.isPending}
          onPress={() => addPasskey.mutate()}
        />
      </Row>
    </Card>
  );
}
