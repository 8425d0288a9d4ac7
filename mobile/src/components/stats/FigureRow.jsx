import { FIGURE_TEXTS } from '../../constants/statsTexts';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Text } from '../Text';

/** A row that shows the formatted `value` of `figure` and opens its tasks. */
export function FigureRow({ figure, value, description, left, onOpenFigure }) {
    const { label } = FIGURE_TEXTS[figure];
    return (
        <ListRow
            aria-label={`${label}: ${[value, description].filter(Boolean).join(', ')}`}
            title={label}
            description={description}
            left={left}
            right={
                <Row gap="xs">
                    <Text variant="heading">{value}</Text>
                    <Icon name="chevron-right" size={18} />
                </Row>
            }
            onPress={() => onOpenFigure(figure)}
        />
    );
}
