import {useState} from 'react';

import {useServices} from '@context/services';

/** Returns a function that gives equal requests the same key, so that a retry after a lost response is no conflict. */
export function useIdempotencyKeys() {
    const services = useServices();
    const [keysByRequest] = useState(() => new Map<string, string>());

    return function getIdempotencyKey(request: object) {
        const requestText = JSON.stringify(request);
        const key = keysByRequest.get(requestText) ?? services.generateId();
        keysByRequest.set(requestText, key);
        return key;
    };
}
