import { useState } from 'react';

import { CardList } from '../../../components';
import { useSessionRowProps } from '../../../hooks/useSessionRowProps';
import { getNow } from '../../../services/clock';
import { spacing } from '../../../theme';
import { findCurrentSlotIndex } from '../../../utils/agenda';
import { SessionRow } from './SessionRow';

const getSessionType = session => session.type;
const SCROLL_PARAMS = { viewOffset: -spacing.md };

/** Sessions grouped by time slot. Unless `isSearching`, it opens at the current slot. */
export function AgendaList({ sessions, isSearching, ...listProps }) {
  const getRowProps = useSessionRowProps();
  const [initialIndex] = useState(() =>
    isSearching ? 0 : findCurrentSlotIndex(sessions, getNow()),
  );

  function renderSession({ item: session, index }) {
    const previous = sessions[index - 1];
    return (
      <SessionRow
        showsTime={
          previous?.start !== session.start || previous.end !== session.end
        }
        showsDay={isSearching}
        {...getRowProps(session)}
      />
    );
  }

  return (
    <CardList
      data={sessions}
      scrollsToTopOnTabPress={false}
      renderItem={renderSession}
      getItemType={getSessionType}
      initialScrollIndex={initialIndex || undefined}
      initialScrollIndexParams={SCROLL_PARAMS}
      {...listProps}
    />
  );
}
