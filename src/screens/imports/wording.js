import { i18n } from '../../i18n';

export function getFieldLabel(kind, field) {
  return i18n.t(`imports.${kind}.fields.${field}`);
}

/** Returns the organizer's wording for a reason or remark from the server. */
export function getNoteText(kind, { code, field, value }) {
  return i18n.t(`imports.notes.${code}`, {
    field: field && getFieldLabel(kind, field),
    value,
    count: Number(value) || 0,
  });
}

export function getColumnLabel({ index, header }) {
  return header || i18n.t('imports.unnamedColumn', { number: index + 1 });
}
