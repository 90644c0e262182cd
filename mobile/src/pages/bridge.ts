import { PAGE_READY } from '../device/webScene.types';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

/** Joins a page to the `WebScene` that shows it. Returns the way to answer. */
export function connect<ToPage, FromPage>(
  onMessage: (message: ToPage) => void,
): (message: FromPage) => void {
  const phone = window.ReactNativeWebView;
  const host = phone ?? window.parent;
  const receive = (event: Event) => {
    const { source, origin, data } = event as MessageEvent<string>;
    if (phone || (source === host && origin === window.origin)) {
      onMessage(JSON.parse(data) as ToPage);
    }
  };
  // Capturing also catches Android's messages, which arrive on the document.
  window.addEventListener('message', receive, { capture: true });
  host.postMessage(PAGE_READY);
  return message => host.postMessage(JSON.stringify(message));
}
