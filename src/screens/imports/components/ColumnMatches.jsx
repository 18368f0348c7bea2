import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, OptionSheet, Tag } from '../../../components';
import { useMatchImportColumn } from '../../../hooks/useImports';
import { tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getColumnLabel, getFieldLabel } from '../wording';

/** Each field with the column that it is read from. Pressing one offers the others. */
export function ColumnMatches({ job, isRefreshing }) {
  const { t } = useTranslation();
  const { columns, matches, missingFields } = job.preview;
  const matchColumn = useMatchImportColumn(job.id);
  const [openMatch, setOpenMatch] = useState(null);
  const isLocked = isRefreshing || matchColumn.isPending;
  const options = [
    ...columns.map(column => ({
      value: column.index,
      label: joinDetails(getColumnLabel(column), column.example),
    })),
    { value: null, label: t('imports.noColumn') },
  ];

  return (
    <>
      <ListGroup title={t('imports.readFrom')}>
        {matches.map(match => (
          <ListRow
            key={match.field}
            label={getFieldLabel(job.kind, match.field)}
            hint={
              options.find(option => option.value === match.columnIndex)?.label
            }
            trailing={
              missingFields.includes(match.field) && (
                <Tag label={t('imports.needed')} tone={tones.pending} />
              )
            }
            onPress={isLocked ? undefined : () => setOpenMatch(match)}
          />
        ))}
      </ListGroup>
      {openMatch && (
        <OptionSheet
          title={getFieldLabel(job.kind, openMatch.field)}
          options={options}
          value={openMatch.columnIndex}
          onChange={columnIndex =>
            matchColumn.mutate({ field: openMatch.field, columnIndex })
          }
          onClose={() => setOpenMatch(null)}
        />
      )}
    </>
  );
}
