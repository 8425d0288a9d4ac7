const NOON_HOUR = 12;
const EVENING_HOUR = 18;

function getDayPeriod(hour) {
    if (hour < NOON_HOUR) {
        return 'morning';
    }
    return hour < EVENING_HOUR ? 'afternoon' : 'evening';
}

/** (9, 'Prof. Dr. Maria Costa') → "Good morning, Maria" */
export function formatGreeting(hour, fullName) {
    const firstName = fullName.split(/\s+/).find((word) => !word.endsWith('.')) ?? fullName;
    return `Good ${getDayPeriod(hour)}, ${firstName}`;
}
