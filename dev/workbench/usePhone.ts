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
  return { ...state, nowMs: realMs + state.clockAheadMs };
}

export function clockTime(ms: number): string {
  return new Date(ms).toLocaleTimeString('en-GB', { timeStyle: 'short' });
}
