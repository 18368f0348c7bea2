import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  Chip,
  ChipGroup,
  Column,
  ListSkeleton,
  QueryView,
  Screen,
} from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useConfirmImport, useImportRows } from '../../../hooks/useImports';
import { PreviewRow } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';

const ACTIONS = ['add', 'update', 'skip', 'unchanged'];

export function PreviewStep({
  header,
  job,
  fileName,
  isRefreshing,
  isUploading,
  onChooseFile,
}) {
  const { t } = useTranslation();
  const [chosenAction, setChosenAction] = useState(null);
  const actions = ACTIONS.filter(each => job.counts[each] > 0);
  const preferredAction =
    chosenAction ?? (job.preview.lostSeatCount > 0 && 'update');
  const action = actions.includes(preferredAction)
    ? preferredAction
    : actions[0];
  const rowsQuery = useImportRows(job, action);

  return (
    <Screen
      header={header}
      offlineMessage={t('common.offline')}
      footer={<ConfirmButton job={job} isStale={isRefreshing || isUploading} />}
    >
      <CardList
        data={isRefreshing ? [] : rowsQuery.data}
        keyExtractor={row => `${action}:${row.line}`}
        renderItem={({ item }) => (
          <PreviewRow job={job} action={action} row={item} />
        )}
        onEndReached={() =>
          rowsQuery.hasNextPage &&
          rowsQuery.fetchNextPage({ cancelRefetch: false })
        }
        ListHeaderComponent={
          <Column gap="md">
            <PreviewSummary
              job={job}
              fileName={fileName}
              isRefreshing={isRefreshing}
              isUploading={isUploading}
              onChooseFile={onChooseFile}
            />
            <ChipGroup role="radiogroup">
              {actions.map(each => (
                <Chip
                  key={each}
                  role="radio"
                  label={t(`imports.actions.${each}`, {
                    count: job.counts[each],
                  })}
                  isSelected={each === action}
                  onPress={() => setChosenAction(each)}
                />
              ))}
            </ChipGroup>
          </Column>
        }
        ListEmptyComponent={
          action && (
            <QueryView query={rowsQuery}>{() => <ListSkeleton />}</QueryView>
          )
        }
        ListFooterComponent={
          rowsQuery.isFetchNextPageError && (
            <Button
              variant="text"
              label={t('imports.showMore')}
              onPress={() => rowsQuery.fetchNextPage()}
            />
          )
        }
      />
    </Screen>
  );
}

function ConfirmButton({ job, isStale }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const confirmation = useConfirmImport(job.id);
  const count = job.counts.add + job.counts.update;

  function getLabel() {
    const { length: missingCount } = job.preview.missingFields;
    if (missingCount > 0) {
      return t('imports.columnsNeeded', { count: missingCount });
    }
    return count
      ? t(`imports.${job.kind}.confirm`, { count })
      : t('imports.nothingToImport');
  }

  async function confirmImport() {
    const { lostSeatCount } = job.preview;
    const isAccepted =
      lostSeatCount === 0 ||
      (await requestConfirmation({
        title: t('imports.releaseTitle', { count: lostSeatCount }),
        body: t('imports.releaseBody'),
        confirmLabel: t('imports.releaseConfirm'),
        isDestructive: true,
      }));
    if (isAccepted) {
      confirmation.mutate();
    }
  }

  return (
    <Button
      label={getLabel()}
      disabled={count === 0 || isStale}
      isBusy={confirmation.isPending}
      onPress={confirmImport}
    />
  );
}
