import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ListGroup,
  ListRow,
  Notice,
} from '../../../components';
import { tones } from '../../../theme';
import { getFieldLabel, getNoteText } from '../wording';
import { ColumnMatches } from './ColumnMatches';

/** The file, its column matches, and the remarks that concern it as a whole. */
export function PreviewSummary({
  job,
  fileName,
  isRefreshing,
  isUploading,
  onChooseFile,
}) {
  const { t } = useTranslation();
  const { kind, preview } = job;
  const hasMissingFields = preview.missingFields.length > 0;
  const [areColumnsShown, setAreColumnsShown] = useState(hasMissingFields);
  const listLabels = fields =>
    fields.map(field => getFieldLabel(kind, field)).join(', ');
  const matchedFields = preview.matches
    .filter(match => match.columnIndex !== null)
    .map(match => match.field);

  return (
    <Column gap="md">
      {hasMissingFields && (
        <Notice
          icon="alert-circle-outline"
          message={t('imports.missingFields', {
            fields: listLabels(preview.missingFields),
          })}
        />
      )}
      {preview.lostSeatCount > 0 && (
        <Notice
          icon="warning-outline"
          tone={tones.danger}
          message={t('imports.lostSeats', { count: preview.lostSeatCount })}
        />
      )}
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          label={fileName}
          hint={isRefreshing ? t('imports.reading') : t('imports.notSavedYet')}
          trailing={
            <LinkButton
              label={t('imports.replace')}
              aria-label={t('imports.replaceFile')}
              isBusy={isUploading}
              onPress={onChooseFile}
            />
          }
        />
        {preview.columns.length > 0 && (
          <ListRow
            icon="grid-outline"
            label={t('imports.columns')}
            hint={listLabels(matchedFields) || t('imports.noColumns')}
            trailing={
              <LinkButton
                label={
                  areColumnsShown ? t('imports.hide') : t('imports.change')
                }
                aria-label={
                  areColumnsShown
                    ? t('imports.hideColumns')
                    : t('imports.changeColumns')
                }
                onPress={() => setAreColumnsShown(!areColumnsShown)}
              />
            }
          />
        )}
      </ListGroup>
      {areColumnsShown && (
        <ColumnMatches job={job} isRefreshing={isRefreshing} />
      )}
      {preview.notes.map(note => (
        <Notice
          key={note.code}
          tone={note.code === 'sessions_not_in_file' ? tones.blue : undefined}
          message={getNoteText(kind, note)}
        />
      ))}
    </Column>
  );
}

function LinkButton(buttonProps) {
  return <Button variant="text" isCompact {...buttonProps} />;
}
