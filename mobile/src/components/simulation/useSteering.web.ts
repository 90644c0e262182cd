import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { simulation, useIsSimulated } from '../../device/simulation.web';
import type { Steer } from './types';

const TURN_DEG = 6;
/** Just over the move that refreshes distances. */
const STEP_M = 12;
const GLIDE_FRAMES = 8;
/** A held key repeats many times a second, so each repeat does this share of a press. */
const REPEAT_SHARE = 0.35;

const MOVES: Record<string, ((share: number) => void) | undefined> = {
  ArrowLeft: share => simulation.look(-TURN_DEG * share),
  ArrowRight: share => simulation.look(TURN_DEG * share),
  ArrowUp: share => simulation.walk(STEP_M * share),
  ArrowDown: share => simulation.walk(-STEP_M * share),
  PageUp: share => simulation.look(0, TURN_DEG * share),
  PageDown: share => simulation.look(0, -TURN_DEG * share),
};

const steer: Steer = (rightDeg, forwardM) =>
  forwardM ? simulation.walk(forwardM) : simulation.look(rightDeg);

async function glide(move: (share: number) => void, frames: number) {
  for (let frame = 0; frame < frames; frame++) {
    move(1 / frames);
    await new Promise(requestAnimationFrame);
  }
}

/** During a simulated visit, listens to the arrow keys and gives what a drag should do. */
export function useSteering(listening: boolean): Steer | null {
  const simulated = useIsSimulated();
  const frames = useReducedMotion() ? 1 : GLIDE_FRAMES;
  useEffect(() => {
    if (!simulated || !listening) {
      return;
    }
    const onKey = (event: KeyboardEvent) => {
      const move = MOVES[event.key];
      const taken =
        event.altKey ||
        event.ctrlKey ||
        event.metaKey ||
        document.querySelector('[aria-modal]');
      if (!move || taken) {
        return;
      }
      event.preventDefault();
      if (event.repeat) {
        move(REPEAT_SHARE);
      } else {
        void glide(move, frames);
      }
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [simulated, listening, frames]);
  return simulated ? steer : null;
}
