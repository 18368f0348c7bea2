import openApi from '../../server/openapi.json';

export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';
/** 10:42 on day 1, in the event's time zone. */
export const NOW = '2027-05-14T08:42:00.000Z';

const SAMPLES_BY_FORMAT = {
  uuid: SAMPLE_ID,
  'date-time': NOW,
  date: '2027-05-14',
};

/** Returns a value that satisfies the OpenAPI `schema`: one item per array, no nulls. */
export function createSchemaSample(schema) {
  const reference = schema.$ref ?? (schema.anyOf ?? schema.allOf)?.[0].$ref;
  if (reference) {
    return createSample(reference.split('/').at(-1));
  }
  if (schema.enum) {
    return schema.enum[0];
  }
  switch ([schema.type].flat()[0]) {
    case 'array':
      return [createSchemaSample(schema.items)];
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          createSchemaSample(property),
        ]),
      );
    case 'integer':
    case 'number':
      return 1;
    case 'boolean':
      return true;
    default:
      return SAMPLES_BY_FORMAT[schema.format] ?? 'Sample';
  }
}

/** Returns a sample of the schema `schemaName` of openapi.json, with `overrides` applied. */
export function createSample(schemaName, overrides) {
  const schema = openApi.components.schemas[schemaName];
  return { ...createSchemaSample(schema), ...overrides };
}

export const SAMPLE_EVENT = createSample('Event', {
  name: 'Health Summit',
  firstDay: '2027-05-14',
  secondDay: '2027-05-15',
  timeZone: 'Europe/Berlin',
  opensAt: '09:00',
  closesAt: '18:00',
});
