import {createHash} from 'node:crypto';

/** Returns a generator of numbers from 0 up to 1. The same `seed` gives the same sequence. */
export function createRandom(seed) {
    let drawCount = 0;
    return () => createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}

export function pickItem(items, random) {
    return items[Math.floor(random() * items.length)];
}
