import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, spacing } from '../../constants/theme';
import { useScreenScroll } from '../../hooks/useHeaderOverlap';
import { formatCount, formatFileSize } from '../../utils/format';
import { formatPeopleCount } from '../../utils/peopleFormat';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Checkbox } from '../Checkbox';
import { CountStrip } from '../CountStrip';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { ImportRow } from './ImportRow';

const OUTCOME_LABELS = { new: 'To invite', existing: 'Existing', invalid: 'Problems' };
const OUTCOME_ORDER = ['invalid', 'new', 'existing'];
const MAX_LISTED_NAME_COUNT = 8;

function formatNames(names) {
    const listedText = names.slice(0, MAX_LISTED_NAME_COUNT).join('; ');
    return names.length > MAX_LISTED_NAME_COUNT
        ? `${listedText} and ${names.length - MAX_LISTED_NAME_COUNT} more`
        : listedText;
}

function OutcomeStrip({ plan: { rows, counts }, selectedOutcome, onChange }) {
    const items = [
        { value: null, label: 'Rows', count: rows.length },
        ...Object.entries(OUTCOME_LABELS).map(([outcome, label]) => ({
            value: outcome,
            label,
            count: counts[outcome],
            color: outcome === 'invalid' && counts.invalid > 0 ? colors.danger : colors.brand,
            isSelected: outcome === selectedOutcome,
        })),
    ];
    return (
        <CountStrip
            label="Row counts"
            items={items}
            onSelect={(outcome) => onChange(outcome === selectedOutcome ? null : outcome)}
        />
    );
}

/** Lists each row of a checked file, those with problems first. */
export function ImportPreview({
    preview: { file, createDepartments, plan },
    disabled,
    onChooseFile,
    onChangeCreateDepartments,
}) {
    const { paddingTop, handleScroll } = useScreenScroll();
    const [selectedOutcome, setSelectedOutcome] = useState(null);
    const outcomes = selectedOutcome ? [selectedOutcome] : OUTCOME_ORDER;
    const rows = outcomes.flatMap((outcome) => plan.rows.filter((row) => row.outcome === outcome));
    const adminCount = plan.rows.filter(({ outcome, role }) => outcome === 'new' && role === 'admin').length;
    const { unknownDepartmentNames } = plan;

    const header = (
        <View style={styles.header}>
            <OutcomeStrip plan={plan} selectedOutcome={selectedOutcome} onChange={setSelectedOutcome} />
            <Card>
                <ListRow
                    icon="file-text"
                    title={file.fileName}
                    description={formatFileSize(file.sizeBytes)}
                    right={
                        <Button
                            variant="text"
                            label="Change"
                            aria-label="Change the file"
                            disabled={disabled}
                            onPress={onChooseFile}
                        />
                    }
                />
                {unknownDepartmentNames.length > 0 && (
                    <Checkbox
                        label={`Create ${formatCount(unknownDepartmentNames.length, 'new department')}`}
                        description={formatNames(unknownDepartmentNames)}
                        value={createDepartments}
                        disabled={disabled}
                        onChange={onChangeCreateDepartments}
                    />
                )}
            </Card>
            {adminCount > 0 && (
                <Banner
                    tone="warning"
                    icon="shield"
                    message={`${formatPeopleCount(adminCount)} will get administrator rights.`}
                />
            )}
        </View>
    );

    return (
        <View style={styles.container}>
            <FlashList
                data={rows}
                keyExtractor={({ rowNumber }) => String(rowNumber)}
                renderItem={({ item }) => <ImportRow row={item} />}
                ListHeaderComponent={header}
                ListEmptyComponent={<EmptyState compact title="No such rows" hint="Choose another number above." />}
                maintainVisibleContentPosition={{ disabled: true }}
                onScroll={handleScroll}
                contentContainerStyle={[styles.content, { paddingTop }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, width: '100%', maxWidth: layout.formWidth, alignSelf: 'center' },
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    header: { gap: spacing.md, paddingBottom: spacing.md },
});
