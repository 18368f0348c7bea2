/** Presses `buttonName` and picks the file `name` with the text `content`. */
export async function chooseImportFile(
  phone,
  name,
  content,
  buttonName = 'Choose a file',
) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
