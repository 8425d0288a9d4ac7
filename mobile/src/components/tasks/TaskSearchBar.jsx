import { TASK_LIMITS } from '@countersign/domain/tasks/constants.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_FILTERS, listActiveFilters } from '../../utils/taskFilters';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { TaskFilterSheet } from './TaskFilterSheet';

/** The search field, the button that opens the filter sheet, and a removable chip for each filter in use. */
export function TaskSearchBar({ searchText, filters, onChangeSearchText, onChangeFilters }) {
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const activeFilters = listActiveFilters(filters);

    return (
        <>
            <Row>
                <SearchField
                    placeholder="Search by title"
                    value={searchText}
                    onChangeText={onChangeSearchText}
                    maxLength={TASK_LIMITS.maxTitleLength}
                    style={styles.searchField}
                />
                <IconButton variant="outlined" icon="sliders" label="Filters" onPress={() => setIsSheetVisible(true)} />
            </Row>
            {activeFilters.length > 0 && (
                <Row wrap style={styles.chips}>
                    {activeFilters.map(({ name, label }) => (
                        <Chip
                            key={name}
                            tone="selected"
                            label={label}
                            trailingIcon="x"
                            aria-label={`Remove filter: ${label}`}
                            onPress={() => onChangeFilters({ ...filters, [name]: DEFAULT_FILTERS[name] })}
                        />
                    ))}
                </Row>
            )}
            <TaskFilterSheet
                visible={isSheetVisible}
                filters={filters}
                onChange={onChangeFilters}
                onClose={() => setIsSheetVisible(false)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    searchField: { flex: 1 },
    // A chip's touch target already has 6 pt above and below the pill.
    chips: { rowGap: 0, marginVertical: -6 },
});
