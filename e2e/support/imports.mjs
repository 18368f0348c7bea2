/** Picks the file `name` with the text `content` on the import screen. */
export function chooseImportFile(phone, name, content) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  return phone.chooseFile('Choose a file', file);
}
