import { getTrendEndDate } from './statsPeriods';

describe('getTrendEndDate on 8 January 2027', () => {
    test.each([
        ['week', '2027-01-04', '2027-01-04'],
        ['week', '2026-11-30', '2027-01-04'],
        ['week', '2026-11-29', '2026-11-23'],
        ['week', '2027-01-11', '2027-02-15'],
        ['month', '2026-08-01', '2027-01-01'],
        ['month', '2026-07-31', '2026-07-01'],
    ])('the %s of %s is in the trend that ends at %s', (period, date, expected) => {
        expect(getTrendEndDate(period, date, '2027-01-08')).toBe(expected);
    });
});
