import { formatGreeting } from './greeting';

test.each([
    [11, 'Maria Costa', 'Good morning, Maria'],
    [12, 'Prof. Dr. Helen Brandt', 'Good afternoon, Helen'],
    [18, '佐藤美咲', 'Good evening, 佐藤美咲'],
])('formatGreeting at hour %i greets %s with "%s"', (hour, fullName, expectedGreeting) => {
    expect(formatGreeting(hour, fullName)).toBe(expectedGreeting);
});
