import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

// A task due on the minute is overdue only after it, and a timer may fire a touch early.
const JUST_PAST_MS = 50;

/** The time, renewed as each minute begins and when the app comes back, as timers sleep with it. */
export function useNow(): Date {
  const { now, appState } = useServices();
  const [time, setTime] = useState(now);

  useEffect(() => appState.onForeground(() => setTime(now())), [appState, now]);

  useEffect(() => {
    const restOfMinute = millisecondsInMinute - (time.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setTime(now()), restOfMinute + JUST_PAST_MS);
    return () => clearTimeout(timer);
  }, [time, now]);

  return time;
}
