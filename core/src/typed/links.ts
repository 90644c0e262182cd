const BARE_HOST = /^[^\s:/@.]+(\.[^\s:/@.]+)+(:\d+)?([/?#]|$)/;

/** An address as it stands on a poster, such as "example.org/visit", with its https://. */
export function readLink(typed: string): string {
  const text = typed.trim();
  return BARE_HOST.test(text) ? `https://${text}` : text;
}
