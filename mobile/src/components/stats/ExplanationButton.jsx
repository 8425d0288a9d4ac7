import { useState } from 'react';
import { View } from 'react-native';
import { TOPIC_TEXTS } from '../../constants/statsTexts';
import { colors } from '../../constants/theme';
import { BottomSheet } from '../BottomSheet';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** Opens a sheet that explains `topics` (keys of TOPIC_TEXTS). `subject` names the button for screen readers. */
export function ExplanationButton({ subject, topics, style }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon="info"
                label={`How it is counted: ${subject}`}
                onPress={() => setIsOpen(true)}
                style={style}
            />
            <BottomSheet visible={isOpen} title="How it is counted" onClose={() => setIsOpen(false)}>
                {topics.map((topic) => (
                    <View key={topic}>
                        <Text variant="bodyStrong">{TOPIC_TEXTS[topic].label}</Text>
                        <Text color={colors.textSecondary}>{TOPIC_TEXTS[topic].explanation}</Text>
                    </View>
                ))}
            </BottomSheet>
        </>
    );
}
