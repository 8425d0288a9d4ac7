// Checks that apply to every screen. Each resolves to a list of findings, which is empty if the screen passes.
import AxeBuilder from '@axe-core/playwright';

const FAILING_IMPACTS = ['serious', 'critical'];
const RAW_VALUE_PATTERNS = [
    /\b(undefined|null|NaN|Infinity|Invalid Date)\b|\[object /,
    // A UUID, an ISO date and a snake_case enum value.
    /[0-9a-f]{8}-[0-9a-f]{4}-/,
    /\d{4}-\d{2}-\d{2}/,
    /\b[a-z]+_[a-z]+\b/,
    // These enum values are also English words, so they match only as a whole line.
    /^(assigned|submitted|approved|rejected|cancelled|pending|low|normal|high|staff|manager|admin|result|reference)$/,
];

export async function findAxeViolations(page) {
    // Legacy mode does not open a second page for each run. It skips only cross-origin frames, and the app has none.
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
    return violations
        .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/** Measures each text and control, because the app's root clips overflow and the document never scrolls. */
export function findHorizontalOverflow(page) {
    return page.locator('#root *').evaluateAll((elements) => {
        const hasText = (element) => [...element.childNodes].some((node) => node.nodeType === node.TEXT_NODE);
        const isControl = (element) => element.matches('input, textarea, select, [tabindex="0"]');
        const isOutsideViewport = (element) => {
            const { left, right } = element.getBoundingClientRect();
            return Math.round(left) < 0 || Math.round(right) > globalThis.innerWidth;
        };
        return elements
            .filter((element) => !element.closest('[inert]') && (hasText(element) || isControl(element)))
            .filter(isOutsideViewport)
            .map((element) => element.ariaLabel ?? element.textContent);
    });
}

export async function findRawValues(page) {
    const lines = (await page.locator('body').innerText()).split('\n');
    return lines.filter((line) => RAW_VALUE_PATTERNS.some((pattern) => pattern.test(line)));
}
