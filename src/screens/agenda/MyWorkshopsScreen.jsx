import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Column,
  EmptyState,
  Header,
  QueryView,
  ScrollScreen,
  SectionHeader,
} from '../../components';
import { useDayPlanQuery } from '../../hooks/useDayPlan';
import { useSessionRowProps } from '../../hooks/useSessionRowProps';
import { AgendaSkeleton } from './components/AgendaSkeleton';
import { SessionRow } from './components/SessionRow';

export function MyWorkshopsScreen() {
  const { t } = useTranslation();
  const planQuery = useDayPlanQuery();
  const getRowProps = useSessionRowProps();
  return (
    <ScrollScreen
      header={<Header title={t('agenda.myWorkshops')} />}
      onRefresh={planQuery.refetch}
    >
      <QueryView query={planQuery} skeleton={<AgendaSkeleton />}>
        {([sessions]) => (
          <WorkshopSections
            rows={sessions
              .filter(session => session.type === 'workshop')
              .map(getRowProps)}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function WorkshopSections({ rows }) {
  const { t } = useTranslation();
  const reservedRows = rows.filter(row => row.isReserved);
  const waitingRows = rows.filter(row => row.waitlistPosition);

  if (reservedRows.length + waitingRows.length === 0) {
    return <EmptyWorkshops />;
  }
  return (
    <>
      <Section title={t('agenda.seats.yourSeats')} rows={reservedRows} />
      <Section title={t('agenda.seats.yourWaitlists')} rows={waitingRows} />
    </>
  );
}

function EmptyWorkshops() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ticket-outline"
      title={t('agenda.empty.workshopsTitle')}
      body={t('agenda.empty.workshopsBody')}
      action={{
        label: t('agenda.openAgenda'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Agenda' }),
      }}
    />
  );
}

function Section({ title, rows }) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionHeader title={title} />
      {rows.map(row => (
        <SessionRow key={row.session.id} showsDay {...row} />
      ))}
    </Column>
  );
}
