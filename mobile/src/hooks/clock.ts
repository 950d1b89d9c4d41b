import { getCalendarDate, MINUTE_MS } from '@barsati/domain';
import { useEffect, useState } from 'react';

/** The current instant, updated every `intervalMs`. */
export function useCurrentTime(intervalMs: number = MINUTE_MS): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
}

export function useToday(): string {
  return getCalendarDate(useCurrentTime());
}
