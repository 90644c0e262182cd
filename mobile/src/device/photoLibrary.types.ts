export type SavePhoto = (
  uri: string,
  name: string,
) => Promise<'saved' | 'denied'>;
