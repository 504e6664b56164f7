import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 30_000;

/** The device's time, refreshed at an interval and when the app returns to the foreground. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshTime = () => setNow(new Date());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return now;
}
