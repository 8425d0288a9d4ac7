import { useNavigation } from '@react-navigation/native';
import { useDetailPane } from '../../hooks/useDetailPane';
import { IconButton } from '../IconButton';

const APPEARANCES = {
    back: { icon: 'arrow-left', label: 'Back' },
    close: { icon: 'x', label: 'Close' },
};

export function BackButton({ variant }) {
    const navigation = useNavigation();
    const { closeDetail } = useDetailPane();
    const goBack = closeDetail ?? navigation.goBack;
    return <IconButton variant="header" {...APPEARANCES[variant]} onPress={() => goBack()} />;
}
