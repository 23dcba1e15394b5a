import { startTransition, useEffect, useState } from 'react';

/** True until the component's first frame. The render that follows is interruptible. */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => startTransition(() => setIsFirstFrame(false)));
    return () => cancelAnimationFrame(requestId);
  }, []);
  return isFirstFrame;
}
