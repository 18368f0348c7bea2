import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import {
  QueryView,
  ScrollScreen,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { useDayPlan, useDayPlanQuery } from '../../hooks/useDayPlan';
import { useEvent, useEventTime } from '../../hooks/useEvent';
import { useNow } from '../../hooks/useNow';
import { radii } from '../../theme';
import { getHighlight } from '../../utils/homeHighlight';
import { ActivePollBanner } from '../live/components/ActivePollBanner';
import { RatingDialog } from '../live/components/RatingDialog';
import { PasskeyOffer } from '../passkeys/components/PasskeyOffer';
import { CountTiles } from './components/CountTiles';
import { EventHighlight } from './components/EventHighlight';
import { HomeHeader } from './components/HomeHeader';
import { RatingInvitation } from './components/RatingInvitation';
import { SessionHighlight } from './components/SessionHighlight';
import { StaffShortcuts } from './components/StaffShortcuts';
import { UpNext } from './components/UpNext';

export function HomeScreen() {
  const queryClient = useQueryClient();
  const now = useNow();
  const planQuery = useDayPlanQuery();
  return (
    <ScrollScreen
      header={<HomeHeader now={now} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <StaffShortcuts />
      <QueryView query={planQuery} skeleton={<HomeSkeleton />}>
        {([sessions]) => <HomeContent sessions={sessions} now={now} />}
      </QueryView>
    </ScrollScreen>
  );
}

function HomeContent({ sessions, now }) {
  const event = useEvent();
  const eventTime = useEventTime();
  const plan = useDayPlan();
  // Held here, so that the dialog stays open when the highlighted session ends.
  const [sessionToRate, setSessionToRate] = useState(null);
  const highlight = getHighlight({ event, eventTime, sessions, plan, now });

  return (
    <>
      {highlight.session ? (
        <SessionHighlight
          session={highlight.session}
          now={now}
          onRate={setSessionToRate}
        />
      ) : (
        <EventHighlight phase={highlight.phase} dayCount={highlight.dayCount} />
      )}
      <ActivePollBanner />
      <RatingInvitation plan={plan} now={now} onRate={setSessionToRate} />
      <CountTiles />
      {highlight.phase !== 'after' && (
        <UpNext plan={plan} highlight={highlight} now={now} />
      )}
      <PasskeyOffer />
      {sessionToRate && (
        <RatingDialog
          session={sessionToRate}
          onClose={() => setSessionToRate(null)}
        />
      )}
    </>
  );
}

function HomeSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={210} radius={radii.hero} />
      <SkeletonBlock height={72} radius={radii.card} />
      <SkeletonBlock width={90} height={18} />
      <SkeletonBlock height={76} radius={radii.card} />
      <SkeletonBlock height={76} radius={radii.card} />
    </Skeleton>
  );
}
