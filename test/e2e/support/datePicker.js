import { getZonedDate, shiftDate } from '@countersign/domain/periods.js';

const MONTH_HEADING_PATTERN = /^[A-Z][a-z]+ \d{4}$/;

/** Sets the DateField or DateTimeField named `label` to `date` (yyyy-MM-dd) and the optional `time` (HH:mm). */
export async function pickDate(page, label, date, time) {
    const [year, month, day] = date.split('-').map(Number);
    await page.getByRole('button', { name: new RegExp(`^${label}, `) }).click();
    const dialog = page.getByRole('dialog', { name: label, exact: true });

    const monthHeading = await dialog.getByRole('button', { name: MONTH_HEADING_PATTERN }).getAttribute('aria-label');
    const visibleMonth = new Date(`1 ${monthHeading}`);
    const monthOffset = (year - visibleMonth.getFullYear()) * 12 + (month - 1 - visibleMonth.getMonth());
    for (let step = 0; step < Math.abs(monthOffset); step++) {
        await dialog.getByRole('button', { name: monthOffset > 0 ? 'Next' : 'Previous' }).click();
    }
    await dialog.getByRole('button', { name: String(day), exact: true }).click();

    if (time) {
        const [hour, minute] = time.split(':');
        await dialog.getByLabel('Hour').selectOption({ label: hour });
        await dialog.getByLabel('Minute').selectOption({ label: minute });
    }
    await dialog.getByRole('button', { name: 'Done' }).click();
}

/** The date `dayCount` days after the server's current day, as yyyy-MM-dd. */
export function getFutureDate({ clock, context }, dayCount) {
    return shiftDate(getZonedDate(clock.getNow(), context.config.timeZone), 'day', dayCount);
}
