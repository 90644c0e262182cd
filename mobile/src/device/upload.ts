import { UNREACHABLE, type Answer } from '../lib/http';
import type { PickedFile } from './pickers.types';

/** A large file may take any time, so long as it keeps moving. */
const STALL_MS = 15_000;
/** After the last byte, the server still has to convert the file. */
const CONVERSION_MS = 180_000;

export interface Sending {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

interface Parcel extends Sending {
  headers: Record<string, string>;
  fields: Record<string, string>;
  file: PickedFile;
}

/** A multipart POST. `fetch` cannot report progress. */
export const postFile = (
  url: string,
  { headers, fields, file, signal, onProgress }: Parcel,
) =>
  new Promise<Answer>((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    let deadline = setTimeout(abort, STALL_MS);

    function finish(answer: Answer) {
      clearTimeout(deadline);
      signal.removeEventListener('abort', abort);
      if (signal.aborted) {
        reject(new Error('The upload was cancelled.'));
      } else {
        resolve(answer);
      }
    }
    const giveUp = () => finish({ status: UNREACHABLE, text: '' });
    if (signal.aborted) {
      return giveUp();
    }

    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(deadline);
      deadline = setTimeout(abort, loaded < total ? STALL_MS : CONVERSION_MS);
      onProgress(total > 0 ? loaded / total : 0);
    };
    request.onload = () =>
      finish({ status: request.status, text: request.responseText });
    request.onerror = request.onabort = request.ontimeout = giveUp;
    signal.addEventListener('abort', abort);

    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', file.part as Blob);
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.send(form);
  });
