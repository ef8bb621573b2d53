import {useEffect, useState} from 'react';

/** Bounds the timer, which does not advance while the app is suspended. */
const MAX_DELAY_MS = 30_000;

/** Returns a time that advances whenever one of `deadlines`, which are ISO timestamps, passes. */
export function useCurrentTime(deadlines: string[]) {
    const [currentTime, setCurrentTime] = useState(Date.now);
    const nextDeadline = Math.min(...deadlines.map(Date.parse).filter((deadline) => deadline >= currentTime));

    useEffect(() => {
        if (nextDeadline === Infinity) {
            return undefined;
        }
        const delayMs = Math.min(nextDeadline + 1 - Date.now(), MAX_DELAY_MS);
        const timer = setTimeout(() => setCurrentTime(Date.now()), delayMs);
        return () => clearTimeout(timer);
    }, [nextDeadline, currentTime]);

    return currentTime;
}
