import type { LocalFile } from '../../mobile/src/domain/localFile';
import type { FilePicker } from '../../mobile/src/services/device/filePicker';

function convertFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

export const browserFilePicker: FilePicker = {
  pickFiles: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      const finishPicking = () => {
        input.remove();
        resolve(Array.from(input.files ?? [], convertFile));
      };
      input.type = 'file';
      input.multiple = true;
      input.hidden = true;
      input.onchange = finishPicking;
      input.oncancel = finishPicking;
      document.body.appendChild(input).click();
    }),
};
