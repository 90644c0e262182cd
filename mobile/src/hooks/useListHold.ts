import { useEffect, useMemo, useRef, useState } from 'react';
import { watchScreenReader } from '../device/screenReader';

// Long enough to lift a finger after a scroll and aim it at a row.
const SETTLE_MS = 1500;

/** Whether someone has hold of a list, so that its rows must not move. */
export function useListHold() {
  const [handled, setHandled] = useState(false);
  const [beingRead, setBeingRead] = useState(false);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => watchScreenReader(setBeingRead), []);
  useEffect(() => () => clearTimeout(settling.current), []);

  const handlers = useMemo(() => {
    // Android cancels the touch once it becomes a drag, with the finger still down.
    const down = { finger: false, pointer: false, drag: false };
    function hold() {
      clearTimeout(settling.current);
      setHandled(true);
      if (!Object.values(down).includes(true)) {
        settling.current = setTimeout(() => setHandled(false), SETTLE_MS);
      }
    }
    const note = (grip: keyof typeof down, isDown: boolean) => () => {
      down[grip] = isDown;
      hold();
    };
    return {
      touchHandlers: {
        onTouchStart: note('finger', true),
        onTouchEnd: note('finger', false),
        onTouchCancel: note('finger', false),
        onPointerDown: note('pointer', true),
        onPointerUp: note('pointer', false),
        onPointerLeave: note('pointer', false),
        onPointerCancel: note('pointer', false),
      },
      scrollHandlers: {
        onScrollBeginDrag: note('drag', true),
        onScrollEndDrag: note('drag', false),
        onScroll: hold,
      },
    };
  }, []);

  return { held: handled || beingRead, beingRead, ...handlers };
}
