export function watchConnection(
  onChange: (online: boolean) => void,
): () => void {
  const watching = new AbortController();
  const tell = () => onChange(navigator.onLine);
  window.addEventListener('online', tell, watching);
  window.addEventListener('offline', tell, watching);
  tell();
  return () => watching.abort();
}
