import { useCallback, useEffect, useState } from 'react';
import { localDate } from '../../store/model/reminders';
import { useOnWake } from '../ui/useOnWake';

const MINUTE_MS = 60_000;

/** The user's date, which rolls over while the app is open. */
export function useToday(): string {
  const [today, setToday] = useState(() => localDate(new Date()));
  const look = useCallback(() => setToday(localDate(new Date())), []);
  useOnWake(look);
  useEffect(() => {
    const timer = setInterval(look, MINUTE_MS);
    return () => clearInterval(timer);
  }, [look]);
  return today;
}
