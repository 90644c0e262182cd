import { dealTargets, moveTarget, type ArGame } from '@park-guide/core';
import { useEffect, useState } from 'react';
import { useIsShowing } from '../../hooks/useIsShowing';

const TICK_MS = 200;

/** One game's score and clock. The clock starts once `playable`, and stops while the app is in the background. */
export function useRound(
  { targetCount, timeLimitSec }: ArGame,
  playable: boolean,
) {
  const fresh = () => ({
    score: 0,
    playedMs: 0,
    targets: dealTargets(targetCount, Math.random),
  });
  const [round, setRound] = useState(fresh);
  const secondsLeft = Math.max(
    0,
    Math.ceil(timeLimitSec - round.playedMs / 1000),
  );
  const running =
    useIsShowing() && secondsLeft > 0 && (playable || round.playedMs > 0);

  useEffect(() => {
    if (running) {
      let lastMs = performance.now();
      const timer = setInterval(() => {
        const passedMs = performance.now() - lastMs;
        lastMs += passedMs;
        setRound(now => ({ ...now, playedMs: now.playedMs + passedMs }));
      }, TICK_MS);
      return () => clearInterval(timer);
    }
  }, [running]);

  return {
    score: round.score,
    targets: round.targets,
    secondsLeft,
    hit: (index: number) =>
      setRound(now => ({
        ...now,
        score: now.score + 1,
        targets: moveTarget(now.targets, index, Math.random),
      })),
    restart: () => setRound(fresh()),
  };
}
