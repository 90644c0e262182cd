import { countOf, type Resource } from '@park-guide/core';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { createUploadQueue, type Owner } from '../../../lib/uploads';

export function ownerOf(resource: Resource, id?: string): Owner | undefined {
  if (id && resource === 'posts') {
    return { postId: id };
  }
  return id && resource === 'exhibitions' ? { exhibitionId: id } : undefined;
}

/** A form's uploads, which stop when it closes. `unsent` and `failed` are sentences, or empty. */
export function useUploadQueue() {
  const [queue] = useState(createUploadQueue);
  const { subscribe, get } = queue.uploads;
  // Not the list itself, or each tick of progress would redraw the whole form.
  const count = useSyncExternalStore(subscribe, () => get().length);
  const stuck = useSyncExternalStore(subscribe, () =>
    get().find(({ failure }) => failure),
  );
  useEffect(() => queue.clear, [queue]);
  return {
    queue,
    unsent:
      count > 0
        ? `${countOf(count, 'file is', 'files are')} not uploaded yet.`
        : '',
    failed: stuck ? `${stuck.file.name} could not be uploaded.` : '',
  };
}
