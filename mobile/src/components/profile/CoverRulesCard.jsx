import { ListRow } from '../ListRow';
import { SectionCard } from '../SectionCard';

export function CoverRulesCard() {
    return (
        <SectionCard title="How cover works">
            <ListRow
                icon="corner-up-right"
                title="Your deputy decides"
                description="Approvals that wait for you go to them, marked as covering for you."
            />
            <ListRow
                icon="rotate-ccw"
                title="The rest comes back"
                description="Whatever is undecided after your last day returns to your inbox."
            />
            <ListRow
                icon="shield"
                title="Nothing is skipped"
                description="If your deputy is away too, or is part of the task, it stays with you and is flagged."
            />
        </SectionCard>
    );
}
