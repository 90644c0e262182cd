import { clearFileCache } from '../offline/fileCache';
import { clearListCache } from '../offline/listCache';
import { PUBLISHED } from './cachedQuery';
import { queryClient } from './queryClient';

/** Drops all stored content and fetches the lists anew. The sign-in and the theme stay. */
export async function clearCache(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: PUBLISHED });
  await Promise.all([clearListCache(), clearFileCache()]);
  void queryClient.resetQueries({ queryKey: PUBLISHED });
}
