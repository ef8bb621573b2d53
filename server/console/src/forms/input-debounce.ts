/** The pause in typing after which an input triggers a request. */
export const INPUT_DEBOUNCE_MS = 300;
