import { download } from './download.web';
import type { ShareFiles } from './share.types';

const DOWNLOAD_START_MS = 60_000;

function save(file: File) {
  const uri = URL.createObjectURL(file);
  download(uri, file.name);
  setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_START_MS);
}

export const shareFiles: ShareFiles = async shared => {
  const files = await Promise.all(
    shared.map(
      async ({ uri, name, type }) =>
        new File([await (await fetch(uri)).blob()], name, { type }),
    ),
  );
  // A browser refuses to share once the tap is a few seconds old.
  const offered =
    navigator.canShare?.({ files }) &&
    (await navigator.share({ files }).then(
      () => true,
      (error: Error) => error.name === 'AbortError',
    ));
  if (!offered) {
    files.forEach(save);
  }
};
