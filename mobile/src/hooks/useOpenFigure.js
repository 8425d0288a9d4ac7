import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the tasks behind a figure. `listParams` are the other params of StatsTasks. */
export function useOpenFigure(listParams) {
    const navigation = useNavigation();
    return (figure) => navigation.navigate('StatsTasks', { ...listParams, figure });
}
