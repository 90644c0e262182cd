import { useTheme } from '../../context/ThemeContext';
import { useContentSync } from '../../hooks/useContentSync';
import { useFileSync } from '../../hooks/useFileSync';
import { useAtlasDownload } from '../../lib/atlas';

/** Keeps the device ready for going offline. It draws nothing, so its updates cost nothing. */
export function BackgroundSync() {
  useContentSync();
  useFileSync();
  useAtlasDownload(useTheme().scheme);
  return null;
}
