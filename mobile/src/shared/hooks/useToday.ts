import {startOfToday} from 'date-fns/startOfToday';
import {useEffect, useState} from 'react';

// Polling, unlike one timer for midnight, survives a suspended app and a change of time zone.
const POLL_INTERVAL_MS = 10_000;

/** Returns the start of the local day in epoch milliseconds, and renders again when the day changes. */
export function useToday(): number {
  const [today, setToday] = useState(() => startOfToday().getTime());
  useEffect(() => {
    const timer = setInterval(
      () => setToday(startOfToday().getTime()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return today;
}
