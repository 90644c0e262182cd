import { createSightings, type SeenCode, type Size } from '@park-guide/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { buzz } from '../../device/haptics';
import { lookUpMarker } from '../../lib/markers';
import { shownToast, toast } from '../../lib/prompts';
import { useGo } from '../../navigation/useGo';

const BUZZ_MS = 40;

/** Opens the post of a marker that the camera sees, once a sighting. */
export function useMarkers(view: Size, listening: boolean) {
  const navigation = useNavigation();
  const go = useGo();
  const [sightings] = useState(createSightings);
  const [checking, setChecking] = useState(false);
  const latest = useRef<Promise<unknown>>(null);

  useEffect(() => {
    if (!listening) {
      sightings.pause();
      latest.current = null;
      setChecking(false);
    }
  }, [listening, sightings]);

  async function onCodes(codes: SeenCode[]) {
    const code = listening ? sightings.see(codes, view, Date.now()) : null;
    if (code === null) {
      return;
    }
    setChecking(true);
    const lookUp = (latest.current = lookUpMarker(code));
    const answer = await lookUp;
    // A slow answer must not pull back someone who has moved on.
    if (latest.current !== lookUp || !navigation.isFocused()) {
      return;
    }
    setChecking(false);
    if ('refusal' in answer) {
      toast(answer.refusal, 'error');
    } else {
      shownToast.set(null);
      buzz(BUZZ_MS);
      go('PostDetail', { id: answer.postId });
    }
  }

  return { onCodes, checking };
}
