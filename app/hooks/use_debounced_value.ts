import {useEffect, useState} from 'react';

export const SEARCH_DEBOUNCE_MS = 300;

/** Returns the last `value` that stayed unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number) {
    const [debouncedValue, setDebouncedValue] = useState(value);

    useEffect(() => {
        const timer = setTimeout(() => setDebouncedValue(value), delayMs);
        return () => clearTimeout(timer);
    }, [value, delayMs]);

    return debouncedValue;
}
