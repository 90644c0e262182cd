import type { useCachedFile } from '../../offline/useCachedFile';
import { Button, Notice } from '../common';

/** What stands in for a file that is not on the device yet. */
export function DownloadNotice({
  what,
  file,
}: {
  what: string;
  file: ReturnType<typeof useCachedFile>;
}) {
  return file.state === 'failed' ? (
    <Notice
      icon="cloud-off"
      title={`This ${what} needs a connection`}
      message="Once it has downloaded, it works offline too."
    >
      <Button label="Try again" icon="refresh" onPress={file.retry} />
    </Notice>
  ) : (
    <Notice
      title={`Loading the ${what}… ${Math.round(file.progress * 100)}%`}
    />
  );
}
