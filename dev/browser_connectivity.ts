/** NetInfo listens to `navigator.connection` in Chromium, which misses the offline mode of the developer tools. */
export function subscribeToBrowserConnectivity(listener: (isOnline: boolean) => void) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), {signal: controller.signal});
    window.addEventListener('offline', () => listener(false), {signal: controller.signal});
    listener(navigator.onLine);
    return () => controller.abort();
}
