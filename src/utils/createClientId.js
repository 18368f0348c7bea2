/** Returns an id that lets the server recognise a retried request. It is unique, not secret. */
export function createClientId() {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
