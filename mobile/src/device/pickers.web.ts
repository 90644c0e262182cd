import type { PickFiles } from './pickers.types';

const ACCEPTED = {
  image: 'image/*,.heic,.heif',
  video: 'video/mp4,video/quicktime',
  model: '.glb,model/gltf-binary',
};

export const pickFiles: PickFiles = (kind, { several }) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED[kind];
    input.multiple = several;
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        [...(input.files ?? [])].map(file => ({
          kind,
          name: file.name,
          bytes: file.size,
          part: file,
        })),
      );
    };
    // Safari sends no events to an input that is not in the page.
    document.body.append(input);
    input.click();
  });
