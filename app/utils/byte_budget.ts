export function getJsonByteCount(value: unknown) {
    return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Takes items in order while they fit in `budgetBytes`. An item that does not fit is skipped. */
export function takeWithinBudget<Item>(
    items: Item[],
    budgetBytes: number,
    getByteCount: (item: Item) => number = getJsonByteCount,
) {
    const takenItems: Item[] = [];
    let remainingBytes = budgetBytes;
    for (const item of items) {
        const byteCount = getByteCount(item);
        if (byteCount <= remainingBytes) {
            takenItems.push(item);
            remainingBytes -= byteCount;
        }
    }
    return takenItems;
}
