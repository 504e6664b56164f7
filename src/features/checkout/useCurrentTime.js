import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** The current time, so that sales and offers close on a screen that stays open. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timerId = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  return now;
}
