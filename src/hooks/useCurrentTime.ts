import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 30_000;

/** For labels such as "2 min ago" and "Today" on screens that stay mounted. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return now;
}
