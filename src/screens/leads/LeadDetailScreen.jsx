import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DetailSkeleton,
  EmptyState,
  Header,
  IconButton,
  Notice,
  QueryView,
  Row,
  ScrollScreen,
} from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLeadDraft } from '../../hooks/useLeadDraft';
import { useDeleteLead, useLeadEntries } from '../../hooks/useLeads';
import { tones } from '../../theme';
import { LeadEditor } from './components/LeadEditor';
import { LeadFacts } from './components/LeadFacts';
import { LeadIdentity } from './components/LeadIdentity';
import { useSavedToast } from './useSavedToast';

export function LeadDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, entries } = useLeadEntries({ refetchOnMount: false });
  const entry = entries.find(other => other.id === route.params.leadId);
  // Keeps the editor, and what was typed in it, when a colleague deletes the lead.
  const [lastEntry, setLastEntry] = useState(entry);
  if (entry && entry !== lastEntry) {
    setLastEntry(entry);
  }

  if (lastEntry) {
    return (
      <LeadDetail
        entry={lastEntry}
        isDeleted={!entry}
        navigation={navigation}
      />
    );
  }
  return (
    <ScrollScreen header={<Header title={t('leads.detail.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('errors.lead_not_found')}
            body={t('leads.detail.missingBody')}
            action={{
              label: t('leads.detail.backToLeads'),
              onPress: () => navigation.popTo('Leads'),
            }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function LeadDetail({ entry, isDeleted, navigation }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const showSavedToast = useSavedToast();
  const draft = useLeadDraft(entry);
  const deleteLead = useDeleteLead();
  const allowLeaving = useDiscardGuard(draft.isDirty, draft.discardChanges);

  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveLead() {
    if (await draft.saveChanges()) {
      showSavedToast();
      leaveScreen();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('leads.detail.deleteTitle', { name: entry.name }),
      body: t('leads.detail.deleteBody'),
      confirmLabel: t('leads.detail.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteLead.mutate(entry.id, {
        onSuccess() {
          draft.discardChanges();
          showToast(t('leads.detail.deleted'));
          leaveScreen();
        },
      });
    }
  }

  return (
    <ScrollScreen
      header={
        <Header
          title={t('leads.detail.title')}
          action={
            !isDeleted && (
              <IconButton
                icon="trash-outline"
                label={t('leads.detail.delete')}
                color={tones.danger.color}
                disabled={deleteLead.isPending}
                onPress={confirmDeletion}
              />
            )
          }
        />
      }
      offlineMessage={t('leads.detail.offline')}
      footer={
        <Row>
          {entry.userId && !isDeleted && (
            <Button
              fills
              variant="secondary"
              icon="chatbubble-outline"
              label={t('leads.detail.message')}
              onPress={() =>
                navigation.navigate('Conversation', { userId: entry.userId })
              }
            />
          )}
          <Button
            fills
            label={t('leads.detail.save')}
            disabled={!draft.isDirty}
            onPress={saveLead}
          />
        </Row>
      }
    >
      {isDeleted && deleteLead.isIdle && (
        <Notice tone={tones.danger} message={t('errors.lead_not_found')} />
      )}
      <Card gap="md">
        <LeadIdentity entry={entry} />
      </Card>
      <Card gap="md">
        <LeadEditor draft={draft} />
      </Card>
      <LeadFacts lead={entry} />
    </ScrollScreen>
  );
}
