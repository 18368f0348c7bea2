import { useState } from 'react';

import { createUuid } from '../utils/uuid';

/** Returns the id of the row that an editor creates, so that a retried request creates it once. */
export function useClientId() {
  const [id] = useState(createUuid);
  return id;
}
