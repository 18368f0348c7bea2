import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Column, Row, Tag } from '../../../components';
import { useCastVote, useLiveResults } from '../../../hooks/usePolls';
import { tones } from '../../../theme';
import { isPollOpen } from '../../../utils/polls';
import { PollOptionRow } from './PollOptionRow';

const TONES_BY_STATUS = {
  open: tones.danger,
  draft: tones.pending,
  closed: tones.neutral,
};

/** A poll in which the user can vote once, and then follow the results. */
export function PollCard({ poll }) {
  const { t } = useTranslation();
  const castVote = useCastVote(poll.id);
  const [selectedId, setSelectedId] = useState(null);
  useLiveResults(poll);

  if (!isPollOpen(poll) || poll.myOptionId) {
    return <PollLayout poll={poll} chosenId={poll.myOptionId} />;
  }
  return (
    <PollLayout poll={poll} chosenId={selectedId} onChoose={setSelectedId}>
      <Button
        label={t('live.polls.vote')}
        isCompact
        disabled={!poll.options.some(({ id }) => id === selectedId)}
        isBusy={castVote.isPending}
        onPress={() => castVote.mutate(selectedId)}
      />
    </PollLayout>
  );
}

/** A poll's status, question and options, above `children`. `onChoose` makes the options selectable. */
export function PollLayout({ poll, caption, chosenId, onChoose, children }) {
  const { t } = useTranslation();
  const results = poll.status === 'draft' ? null : poll.results;
  const getPercentage = optionId =>
    results?.options.find(result => result.optionId === optionId)?.percentage;

  return (
    <Card>
      <Row isSpread>
        <Tag
          label={t(`live.polls.status.${poll.status}`)}
          tone={TONES_BY_STATUS[poll.status]}
          hasDot={isPollOpen(poll)}
        />
        <AppText variant="secondary">
          {results && t('live.polls.voteCount', { count: results.voteCount })}
          {!results && isPollOpen(poll) && t('live.polls.voteToSee')}
        </AppText>
      </Row>
      <Column>
        <AppText role="heading" variant="section">
          {poll.question}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="secondary" numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </Column>
      <Column gap="sm" role={onChoose && 'radiogroup'}>
        {poll.options.map(({ id, label }) => (
          <PollOptionRow
            key={id}
            label={label}
            percentage={getPercentage(id)}
            isChosen={id === chosenId}
            onPress={onChoose && (() => onChoose(id))}
          />
        ))}
      </Column>
      {children}
    </Card>
  );
}
