import { IMPORT_HEADINGS, IMPORT_LIMITS } from '@countersign/domain/people/importSchemas.js';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { shareFile } from '../../utils/deviceFiles';
import { showToast } from '../../utils/feedback';
import { formatFileSize, formatNumber } from '../../utils/format';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { Row } from '../Row';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';

const COLUMNS = [
    { heading: IMPORT_HEADINGS.fullName[0], description: 'The full name' },
    { heading: IMPORT_HEADINGS.email[0], description: 'Where the invitation goes' },
    { heading: IMPORT_HEADINGS.role[0], description: 'Staff, Manager, Administrator, or empty to set later' },
    { heading: IMPORT_HEADINGS.departmentName[0], description: 'Its name, or empty to set later' },
];

// The byte-order mark makes Excel save the file as UTF-8 again.
const TEMPLATE_TEXT = `\uFEFF${COLUMNS.map(({ heading }) => heading).join(',')}\r\n`;

async function shareTemplate() {
    try {
        await shareFile({ bytes: TEMPLATE_TEXT, fileName: 'staff-list.csv', mimeType: 'text/csv' });
    } catch {
        showToast("The template couldn't be saved.");
    }
}

export function ImportGuide({ errorMessage, isChecking, onChooseFile }) {
    const isOnline = useIsOnline();
    const { maxRowCount, maxFileSizeBytes } = IMPORT_LIMITS;
    return (
        <>
            <SectionCard icon="upload" title="Your staff list">
                <Text color={colors.textSecondary}>
                    {'Save it from your spreadsheet as "CSV UTF-8". You check every row before anyone is invited.'}
                </Text>
                <ErrorBanner message={errorMessage} />
                <Button
                    variant="dashed"
                    icon="file-plus"
                    label={isChecking ? 'Checking the file…' : 'Choose a CSV file'}
                    loading={isChecking}
                    disabled={!isOnline}
                    onPress={onChooseFile}
                    style={styles.fileButton}
                />
                <Text variant="caption" align="center">
                    Up to {formatNumber(maxRowCount)} rows and {formatFileSize(maxFileSizeBytes)}
                </Text>
            </SectionCard>
            <SectionCard icon="columns" title="Columns" caption="In any order">
                <View style={styles.table}>
                    {COLUMNS.map(({ heading, description }) => (
                        <Row key={heading} align="flex-start">
                            <Text variant="label" style={styles.heading}>
                                {heading}
                            </Text>
                            <Text
                                variant="label"
                                weight="regular"
                                color={colors.textSecondary}
                                style={styles.description}
                            >
                                {description}
                            </Text>
                        </Row>
                    ))}
                </View>
                <Button variant="secondary" icon="download" label="Get a template" onPress={shareTemplate} />
            </SectionCard>
        </>
    );
}

const styles = StyleSheet.create({
    fileButton: { minHeight: 72 },
    table: { gap: spacing.md, padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.page },
    heading: { flex: 2 },
    description: { flex: 3 },
});
