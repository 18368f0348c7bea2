import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Event'] | null>} null until an organizer has entered it */
export async function fetchEvent() {
  try {
    return await callApi('GET /event');
  } catch (error) {
    if (error.code === 'event_not_configured') {
      return null;
    }
    throw error;
  }
}

/** @returns {Promise<Schemas['Category'][]>} */
export function fetchCategories() {
  return callApi('GET /categories');
}
