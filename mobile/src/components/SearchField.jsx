import { TextField } from './TextField';

/** `placeholder` is also the accessible name. */
export function SearchField({ value, onChangeText, placeholder, ...fieldProps }) {
    const clearAction = { icon: 'x', label: 'Clear search', onPress: () => onChangeText('') };
    return (
        <TextField
            role="searchbox"
            aria-label={placeholder}
            icon="search"
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            action={value ? clearAction : undefined}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            {...fieldProps}
        />
    );
}
