import { useCallback, useEffect, useState } from 'react';

interface Countdown {
  secondsLeft: number;
  restart(): void;
}

export function useCountdown(seconds: number, onEnd: () => void): Countdown {
  const [secondsLeft, setSecondsLeft] = useState(seconds);
  const hasEnded = secondsLeft === 0;

  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft((left) => Math.max(0, left - 1)), 1_000);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (hasEnded) onEnd();
  }, [hasEnded, onEnd]);

  return { secondsLeft, restart: useCallback(() => setSecondsLeft(seconds), [seconds]) };
}
