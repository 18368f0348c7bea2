import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailSkeleton,
  EmptyState,
  Header,
  ListGroup,
  QueryView,
  ScrollScreen,
} from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useAddPasskey, usePasskeys } from '../../hooks/usePasskeys';
import { PasskeyRow } from './components/PasskeyRow';

export function PasskeysScreen() {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const query = usePasskeys();
  const addPasskey = useAddPasskey();
  const canAdd = Boolean(query.data) && adapters.passkeys.isSupported();

  return (
    <ScrollScreen
      header={<Header title={t('passkeys.title')} />}
      offlineMessage={t('common.offline')}
      footer={
        canAdd && (
          <Button
            icon="add"
            label={t('passkeys.add')}
            isBusy={addPasskey.isPending}
            onPress={() => addPasskey.mutate()}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<DetailSkeleton heroHeight={220} />}>
        {passkeys => (
          <>
            <EmptyState
              icon="finger-print"
              title={t('passkeys.introTitle')}
              body={t('passkeys.introBody')}
            />
            {passkeys.length > 0 && (
              <ListGroup title={t('passkeys.listTitle')}>
                {passkeys.map(passkey => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
