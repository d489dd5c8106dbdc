import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import { toCalendarDate, type CalendarDate, type Timestamp } from '@/lib/domain/dates';

import { useServices } from './services';

const MINUTE_MS = 60_000;

const NowContext = createContext<Timestamp>(0);
const TodayContext = createContext<CalendarDate>('');

/** Re-reads the clock at the start of each minute and on foreground. */
export function TimeProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateNow(): void {
      const timestamp = clock.getNow();
      setNow(timestamp);
      clearTimeout(timer);
      timer = setTimeout(updateNow, MINUTE_MS - (timestamp % MINUTE_MS));
    }
    timer = setTimeout(updateNow, MINUTE_MS - (clock.getNow() % MINUTE_MS));
    const unsubscribe = lifecycle.onForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return (
    <NowContext value={now}>
      <TodayContext value={toCalendarDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

/** Changes once a minute. Use `clock.getNow()` for a timestamp that is stored. */
export function useNow(): Timestamp {
  return useContext(NowContext);
}

/** Changes at local midnight. */
export function useToday(): CalendarDate {
  return useContext(TodayContext);
}
