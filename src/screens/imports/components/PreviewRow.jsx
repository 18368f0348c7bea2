import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  IconTile,
  Notice,
  Row,
} from '../../../components';
import { useEvent } from '../../../hooks/useEvent';
import { tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { createEventTime } from '../../../utils/time';
import { getFieldLabel, getNoteText } from '../wording';

const ACTION_TILES = {
  add: { icon: 'add', tone: tones.green },
  update: { icon: 'sync', tone: tones.blue },
  skip: { icon: 'remove', tone: tones.pending },
  unchanged: { icon: 'checkmark', tone: tones.neutral },
};

/** One row of the file: the values read, what they replace, and any reason or remark. */
export function PreviewRow({ job, action, row }) {
  const { t } = useTranslation();
  const event = useEvent();
  const { kind } = job;
  const { cells, previousCells, line } = row;

  function formatValue(field, value) {
    if (!value) {
      return '';
    }
    if (field === 'start' || field === 'end') {
      return createEventTime(event).format(value, 'ddd HH:mm');
    }
    const isEnum = ['role', 'type', 'status'].includes(field);
    return isEnum ? t(`imports.values.${value}`) : value;
  }

  const details =
    kind === 'participants'
      ? [
          cells.email,
          joinDetails(
            formatValue('role', cells.role),
            cells.title,
            cells.company,
          ),
        ]
      : [
          joinDetails(
            cells.start && createEventTime(event).formatInterval(cells),
            cells.room,
            formatValue('type', cells.type),
          ),
          cells.speakers,
        ];
  const changes = job.preview.matches
    .filter(({ field }) => field in previousCells)
    .map(({ field }) =>
      t(
        previousCells[field]
          ? 'imports.previousValue'
          : 'imports.previouslyEmpty',
        {
          field: getFieldLabel(kind, field),
          value: formatValue(field, previousCells[field]),
        },
      ),
    );

  return (
    <Card accessible>
      <Row gap="md" style={styles.topAligned}>
        <IconTile {...ACTION_TILES[action]} size={36} isRound />
        <Column fills>
          <Row isSpread style={styles.topAligned}>
            <AppText variant="cardTitle">
              {(kind === 'participants' ? cells.name : cells.title) ||
                t(`imports.${kind}.unnamed`)}
            </AppText>
            <AppText variant="caption" style={styles.line}>
              {job.preview.columns.length
                ? t('imports.line', { line })
                : t('imports.entry', { line })}
            </AppText>
          </Row>
          {details.filter(Boolean).map((detail, index) => (
            <AppText key={index} variant="secondary">
              {detail}
            </AppText>
          ))}
          {changes.map(change => (
            <AppText
              key={change}
              variant="secondaryStrong"
              color={tones.blue.color}
              numberOfLines={2}
            >
              {change}
            </AppText>
          ))}
        </Column>
      </Row>
      {row.notes.map((note, index) => (
        <Notice
          key={index}
          tone={getNoteTone(action, note)}
          message={getNoteText(kind, note)}
        />
      ))}
    </Card>
  );
}

function getNoteTone(action, note) {
  if (note.code === 'seats_lost') {
    return tones.danger;
  }
  return action === 'skip' ? tones.pending : tones.neutral;
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  line: { flexShrink: 0, marginTop: 2 },
});
