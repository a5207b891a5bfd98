import { useEffect, useMemo, useRef, useState } from 'react';

import type { Point } from '@/contract/listing';
import { distanceMeters } from '@/lib/geo';
import type { PositionStore } from '@/lib/navigation/positionFeed';

/** Less than this is the GPS wandering, and not worth moving rows for. */
const MOVED_METERS = 15;
/** Someone who has just scrolled is about to tap. */
const SETTLE_MS = 1_500;

/** Where to sort from: it follows the user, but holds still under a finger and just after one. */
export function useSteadyOrigin(position: PositionStore) {
  const [origin, setOrigin] = useState<Point | null>(position.getState().fix);
  const finger = useRef({ isDown: false, lastSeen: 0 });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function follow() {
      clearTimeout(timer);
      const { fix } = position.getState();
      if (!fix || (origin && distanceMeters(origin, fix) < MOVED_METERS)) return;
      const { isDown, lastSeen } = finger.current;
      if (isDown || Date.now() - lastSeen < SETTLE_MS) timer = setTimeout(follow, SETTLE_MS / 3);
      else setOrigin(fix);
    }
    follow();
    const unsubscribe = position.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [position, origin]);

  const touchHandlers = useMemo(() => {
    const seen = (isDown = finger.current.isDown) => {
      finger.current = { isDown, lastSeen: Date.now() };
    };
    return {
      onTouchStart: () => seen(true),
      onTouchEnd: () => seen(false),
      onTouchCancel: () => seen(false),
      onScrollBeginDrag: () => seen(true),
      onScrollEndDrag: () => seen(false),
      onScroll: () => seen(),
    };
  }, []);

  return { origin, touchHandlers };
}
