function chooseFiles({ multiple }) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function readPhoto(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ uri: reader.result, base64: reader.result.split(',')[1] });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Returns files unchanged, so that the server's refusal of a bad photo can be tried. */
export const filePicker = {
  async pickPhotos({ limit = 1 } = {}) {
    const files = await chooseFiles({ multiple: limit > 1 });
    return Promise.all(files.slice(0, limit).map(readPhoto));
  },
};
