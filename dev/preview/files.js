import { toBlob } from 'html-to-image';

function createFile(blob, name) {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type };
}

async function downloadFile({ uri, name }) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
  return true;
}

function openFileDialog() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Sharing and saving both download the file. */
export const files = {
  writeTextFile: async ({ name, mimeType, text }) =>
    createFile(new Blob([text], { type: mimeType }), name),
  shareFile: downloadFile,
  saveFile: downloadFile,

  async pickTextFile(assertSize) {
    const file = await openFileDialog();
    if (file === null) {
      return null;
    }
    assertSize(file.size);
    return { name: file.name, text: await file.text() };
  },
};

export const imageCapture = {
  capturePng: async (viewRef, name) =>
    createFile(await toBlob(viewRef.current, { pixelRatio: 3 }), name),
};
