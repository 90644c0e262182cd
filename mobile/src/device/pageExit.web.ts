/** Has the browser ask before it reloads or closes the tab. Gives the function that lets go. */
export function holdPageOpen(): () => void {
  const ask = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
