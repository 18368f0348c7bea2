/** Returns the fields of `body` that differ from `initialBody`, so a colleague's edits survive. */
export function pickChangedFields(initialBody, body) {
  return Object.fromEntries(
    Object.entries(body).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialBody[name]),
    ),
  );
}
