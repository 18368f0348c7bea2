/** Opens the browser's file chooser and resolves to the `File`, or to null on cancel. */
function chooseFile(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const photoPicker = { pickPhoto: () => chooseFile('image/*') };

export const filePicker = { pickFile: () => chooseFile('') };
