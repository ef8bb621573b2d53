import type {SearchCriteria} from '@typings/api';

function serializeCriteria(criteria: SearchCriteria) {
    const activeEntries = Object.entries(criteria).filter(([, value]) => (Array.isArray(value) ? value.length : value));
    return JSON.stringify(activeEntries.sort());
}

/** An absent criterion equals an empty list, empty text and `false`. */
export function areCriteriaEqual(left: SearchCriteria, right: SearchCriteria) {
    return serializeCriteria(left) === serializeCriteria(right);
}
