import { dateSchema } from '@countersign/domain/schemas.js';
import * as z from 'zod';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { FigureTaskList } from '../../components/stats/FigureTaskList';
import { FIGURE_TEXTS } from '../../constants/statsTexts';
import { useDateFormat } from '../../hooks/useDateFormat';

// The params can come from a link, so they are validated. `name` is that of the person, department or organization.
const paramsSchema = z.object({
    scope: z.enum(['person', 'team', 'organization']),
    figure: z.enum(Object.keys(FIGURE_TEXTS)),
    name: z.string().optional(),
    userId: z.string().optional(),
    departmentId: z.string().optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
});

export function StatsTasksScreen({ route }) {
    const { formatDateRange } = useDateFormat();
    const params = paramsSchema.safeParse(route.params).data;
    if (!params) {
        return (
            <Screen header={<Header title="Stats" />}>
                <EmptyState
                    icon="link"
                    title="This link is incomplete"
                    hint="Open Stats and tap a figure to see its tasks."
                />
            </Screen>
        );
    }

    const { name, ...listParams } = params;
    const { figure, from, to } = listParams;
    const { label, explanation } = FIGURE_TEXTS[figure];
    const periodLabel = from && to ? formatDateRange(from, to) : 'Right now';
    return (
        <Screen header={<Header refreshable eyebrow={name} title={label} />}>
            <FigureTaskList
                params={listParams}
                header={<Banner icon="info" title={periodLabel} message={explanation} />}
                emptyHint="No task counts towards this figure."
            />
        </Screen>
    );
}
