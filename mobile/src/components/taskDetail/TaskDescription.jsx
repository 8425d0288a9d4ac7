import { truncateText } from '@countersign/domain/text.js';
import { useState } from 'react';

import { colors } from '../../constants/theme';
import { Text } from '../Text';
import { ExpandButton } from './ExpandButton';

const PREVIEW_LENGTH = 280;
const PREVIEW_LINE_COUNT = 6;

export function TaskDescription({ text }) {
    const [isExpanded, setIsExpanded] = useState(false);
    const preview = truncateText(text.split('\n').slice(0, PREVIEW_LINE_COUNT).join('\n'), PREVIEW_LENGTH);
    return (
        <>
            <Text selectable color={colors.textSecondary}>
                {isExpanded ? text : preview}
            </Text>
            {preview !== text && (
                <ExpandButton expandLabel="Read more" isExpanded={isExpanded} onChange={setIsExpanded} />
            )}
        </>
    );
}
