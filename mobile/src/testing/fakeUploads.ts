import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

/** React Native's FormData keeps a `{uri, name, type}` part as it is; Node's would make a string of it. */
class PhoneFormData extends Map {
  append = this.set;
  get(name) {
    return super.get(name) ?? null;
  }
}

/** Reports half of the bytes sent, then hands the form to the fake API. */
class UploadRequest {
  upload = {};
  headers = {};
  stop = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.stop.abort();
    this.onabort();
  }

  async send(body) {
    const { url, method, headers, stop } = this;
    this.upload.onprogress({ loaded: 1, total: 2 });
    try {
      const response = await fetch(url, {
        method,
        headers,
        body,
        signal: stop.signal,
      });
      this.status = response.status;
      this.responseText = await response.text();
      this.onload();
    } catch {
      this.onerror();
    }
  }
}

globalThis.FormData = PhoneFormData;
globalThis.XMLHttpRequest = UploadRequest;

/** What the editor picks the next time that the photo library opens: names, or the picker's assets. */
export const willPick = (...files) =>
  launchImageLibrary.mockResolvedValueOnce({
    assets: files
      .map(file => (typeof file === 'string' ? { fileName: file } : file))
      .map(file => ({
        uri: `file:///tmp/${file.fileName}`,
        type: 'image/jpg',
        fileSize: 1000,
        ...file,
      })),
  });

export const willPickDocument = (name, size = 1000) =>
  pick.mockResolvedValueOnce([
    {
      uri: `content://documents/${name}`,
      name,
      size,
      type: 'application/octet-stream',
    },
  ]);
