import { useState } from 'react';
import { Header } from '../../components/Header';
import { CoverForm } from '../../components/profile/CoverForm';
import { CoverSummary } from '../../components/profile/CoverSummary';
import { QueryState } from '../../components/QueryState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useCover } from '../../hooks/useCover';

export function AwayCoverScreen() {
    const query = useCover();
    const [isEditing, setIsEditing] = useState(false);
    const header = <Header title="Away cover" />;

    if (!query.data) {
        return (
            <ScrollScreen header={header}>
                <QueryState query={query} />
            </ScrollScreen>
        );
    }
    const { cover } = query.data;
    if (cover && !isEditing) {
        return <CoverSummary header={header} cover={cover} onEdit={() => setIsEditing(true)} />;
    }
    return <CoverForm header={header} cover={cover} onClose={() => setIsEditing(false)} />;
}
