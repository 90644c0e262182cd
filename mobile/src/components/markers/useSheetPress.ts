import type { Post } from '@park-guide/core';
import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { shareFiles } from '../../device/share';
import { capture, keepBriefly } from '../../device/snapshot';
import { announceFailure } from '../../lib/failures';
import { sheetPdf } from './sheetPdf';

const FILE = { name: 'markers.pdf', type: 'application/pdf' };

const nextFrame = () => new Promise(resolve => requestAnimationFrame(resolve));

/** Makes the printable sheet. Only a view on screen can be captured, so the markers take turns in `card`. */
export function useSheetPress() {
  const card = useRef<View>(null);
  const [run, setRun] = useState<{
    posts: readonly Post[];
    jpegs: string[];
  } | null>(null);

  useEffect(() => {
    let wanted = true;
    async function step({ posts, jpegs: earlier }: NonNullable<typeof run>) {
      // React has committed the card; the platform draws it a frame later.
      await nextFrame().then(nextFrame);
      const jpegs = [...earlier, await capture(card, 'jpg')];
      if (jpegs.length < posts.length) {
        return { posts, jpegs };
      }
      if (wanted) {
        await shareFiles([
          { ...FILE, uri: await keepBriefly(sheetPdf(jpegs), FILE) },
        ]);
      }
      return null;
    }
    if (run) {
      step(run)
        .catch(error => wanted && announceFailure(error))
        .then(next => wanted && setRun(next || null));
    }
    return () => {
      wanted = false;
    };
  }, [run]);

  return {
    card,
    progress: run && {
      post: run.posts[run.jpegs.length],
      done: run.jpegs.length,
      total: run.posts.length,
    },
    start: (posts: readonly Post[]) => setRun({ posts, jpegs: [] }),
    stop: () => setRun(null),
  };
}
