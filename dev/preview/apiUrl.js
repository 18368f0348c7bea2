/** The dev server's address: the `apiUrl` query parameter, or the one given to Vite. */
export const apiUrl =
  new URLSearchParams(location.search).get('apiUrl') ??
  `http://localhost:${process.env.API_PORT}`;
