import {useRef, useState} from 'react';

/** Wraps an asynchronous handler so that a second tap is ignored while the first call runs. */
export function useSubmit<Arguments extends unknown[]>(handler: (...parameters: Arguments) => Promise<unknown>) {
    const isRunning = useRef(false);
    const [isSubmitting, setIsSubmitting] = useState(false);

    async function runHandler(...parameters: Arguments) {
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        setIsSubmitting(true);
        try {
            await handler(...parameters);
        } finally {
            isRunning.current = false;
            setIsSubmitting(false);
        }
    }

    return [runHandler, isSubmitting] as const;
}
