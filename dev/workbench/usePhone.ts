import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { phone } from '../standIns/phone';

/** The stand-in phone's state and the time on its clock. */
export function usePhone() {
  const state = useStore(phone);
  const [realMs, setRealMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setRealMs(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  const { reminderAtMs: timeMs } = state;
  const reminder = timeMs === null ? [] : [{ id: 'reminder', timeMs, sound: null } as const];
  return { ...state, notices: [...state.notices, ...reminder], nowMs: realMs + state.clockAheadMs };
}

export function clockTime(ms: number): string {
  return new Date(ms).toLocaleTimeString('en-GB', { timeStyle: 'short' });
}
