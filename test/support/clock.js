export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A clock that runs at real speed from wherever a test puts it. */
export function createTestClock() {
    let offsetMs = 0;
    const getTimeIn = (durationMs) => new Date(Date.now() + offsetMs + durationMs).toISOString();
    return {
        getNow: () => getTimeIn(0),
        getTimeIn,
        advance(durationMs) {
            offsetMs += durationMs;
        },
        setTime(timestamp) {
            offsetMs = new Date(timestamp) - Date.now();
        },
    };
}
