/** Stand-ins for everything that creates or exports a file. A uri is an object URL. */

import { toBlob } from 'html-to-image';

const filesByUri = new Map();

function storeFile(content, fileName, type) {
  const file = new File([content], fileName, { type });
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  return uri;
}

function decodeBase64(base64) {
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}

function downloadFile(uri) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = filesByUri.get(uri).name;
  link.click();
}

function openPrintDialog(uri) {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.src = uri;
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}

export const files = {
  writeText: async (fileName, text) => storeFile(text, fileName),
  writeBase64: async (fileName, base64) =>
    storeFile(decodeBase64(base64), fileName),
  toUploadFile: async ({ uri, name, type }) =>
    new File([filesByUri.get(uri)], name, { type }),
  async clear() {
    filesByUri.forEach((_file, uri) => URL.revokeObjectURL(uri));
    filesByUri.clear();
  },
};

export const pdf = {
  // A page cannot create a PDF. The end-to-end tests expose `renderPdf`; without it, the HTML is printed when shared.
  async createFromHtml({ html, fileName }) {
    const pdfName = fileName.replace(/(\.pdf)?$/, '.pdf');
    return window.renderPdf
      ? files.writeBase64(pdfName, await window.renderPdf(html))
      : storeFile(html, pdfName, 'text/html;charset=utf-8');
  },
};

export const share = {
  async shareFile({ uri }) {
    if (filesByUri.get(uri).type.startsWith('text/html')) {
      openPrintDialog(uri);
    } else {
      downloadFile(uri);
    }
    return true;
  },
};

export const gallery = { saveImage: async uri => downloadFile(uri) };

export const viewCapture = {
  async capture(ref, { width, height }) {
    const image = await toBlob(ref.current, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
      // The cached response of an <img> has no CORS header, so a fetch cannot read it.
      fetchRequestInit: { cache: 'no-store' },
    });
    return storeFile(image, 'capture.png', 'image/png');
  },
};
