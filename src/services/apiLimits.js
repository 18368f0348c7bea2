import limits from './apiLimits.json';

/** Returns the server's maximum length or item count for a field of a request schema. */
export function getRequestLimit(schemaName, fieldName) {
  const limit = limits[schemaName]?.[fieldName];
  if (limit === undefined) {
    throw new Error(
      `openapi.json has no limit for ${schemaName}.${fieldName}.`,
    );
  }
  return limit;
}
