import { countOf, type Resource } from '@park-guide/core';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { createUploadQueue, type Owner } from '../../../lib/uploads';

export function ownerOf(resource: Resource, id?: string): Owner | undefined {
  if (id && resource === 'posts') {
    return { postId: id };
  }
  return id && resource === 'exhibitions' ? { exhibitionId: id } : undefined;
}

/** A form's uploads, which stop when it closes. `unsent` is a sentence, or empty. */
export function useUploadQueue() {
  const [queue] = useState(createUploadQueue);
  const count = useSyncExternalStore(
    queue.uploads.subscribe,
    () => queue.uploads.get().length,
  );
  useEffect(() => queue.clear, [queue]);
  return {
    queue,
    unsent:
      count > 0
        ? `${countOf(count, 'file is', 'files are')} not uploaded yet.`
        : '',
  };
}
