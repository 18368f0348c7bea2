import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  DaySwitcher,
  Header,
  QueryView,
  Screen,
  TextListSkeleton,
} from '../../components';
import { useCalendarExport } from '../../hooks/useCalendarExport';
import { useDayPlan, useDayPlanQuery } from '../../hooks/useDayPlan';
import { useEventTime } from '../../hooks/useEvent';
import { useNow } from '../../hooks/useNow';
import { getInitialDay } from '../../utils/agenda';
import { EmptySchedule } from './components/EmptySchedule';
import { PlanItemCard } from './components/PlanItemCard';

export function MyScheduleScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const eventTime = useEventTime();
  const plan = useDayPlan();
  const planQuery = useDayPlanQuery();
  const calendarExport = useCalendarExport();
  const [day, setDay] = useState(() => getInitialDay(eventTime, now));

  return (
    <Screen
      header={<Header title={t('agenda.mySchedule')} />}
      toolbar={<DaySwitcher day={day} onChange={setDay} />}
      footer={
        plan.length > 0 && (
          <Button
            variant="secondary"
            icon="calendar-outline"
            label={t('agenda.plan.addToCalendar')}
            isBusy={calendarExport.isPending}
            onPress={() => calendarExport.mutate()}
          />
        )
      }
    >
      <QueryView query={planQuery} skeleton={<TextListSkeleton />} isPadded>
        {() => (
          <CardList
            data={plan.filter(item => eventTime.getDay(item.start) === day)}
            renderItem={({ item }) => (
              <PlanItemCard item={item} plan={plan} now={now} />
            )}
            onRefresh={planQuery.refetch}
            ListEmptyComponent={
              <EmptySchedule
                day={day}
                onBrowse={() =>
                  navigation.popTo('Tabs', {
                    screen: 'Agenda',
                    params: { day },
                  })
                }
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
