import { useDepartments } from '../../hooks/useDepartments';
import { SelectField } from '../SelectField';

/** A SelectField of all departments. `emptyLabel` names the option whose value is null. */
export function DepartmentField({ emptyLabel, error, ...fieldProps }) {
    const query = useDepartments();
    const departmentOptions = (query.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
    const loadErrorMessage = query.isLoadingError ? "The departments couldn't be loaded." : undefined;
    return (
        <SelectField
            label="Department"
            options={[{ value: null, label: emptyLabel }, ...departmentOptions]}
            error={error ?? loadErrorMessage}
            {...fieldProps}
        />
    );
}
