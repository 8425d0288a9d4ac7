import { checkComment } from '@countersign/domain/tasks/guards.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { openCommentDraft } from '../../hooks/useCommentDraft';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useCurrentUser } from '../../hooks/useSession';
import { describeActivity } from '../../utils/activityFormat';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Row } from '../Row';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';
import { ExpandButton } from './ExpandButton';
import { Quote } from './Quote';

const PREVIEW_ENTRY_COUNT = 6;
const SYSTEM_ACTOR_NAME = 'Countersign';

function ActivityEntry({ entry, actor, dateFormat }) {
    const user = useCurrentUser();
    const { subjectName, summary, lines = [], quote } = describeActivity(entry, dateFormat);
    const fullName = subjectName ?? actor?.fullName ?? SYSTEM_ACTOR_NAME;
    const isOwnEntry = !subjectName && entry.actorId === user.id;

    return (
        <Row role="listitem" gap="md" align="flex-start">
            <Avatar name={fullName} size={28} style={styles.avatar} />
            <View style={styles.labels}>
                <Text variant="label" weight="regular">
                    <Text variant="label">{isOwnEntry ? 'You' : fullName}</Text> {summary}
                </Text>
                {lines.map((line, index) => (
                    <Text key={index} variant="caption" color={colors.text}>
                        {line}
                    </Text>
                ))}
                {Boolean(quote) && <Quote text={quote} style={styles.quote} />}
                <Text variant="caption">{dateFormat.formatTimestamp(entry.at)}</Text>
            </View>
        </Row>
    );
}

/** The task's log and comments, newest first. */
export function ActivityCard({ task }) {
    const dateFormat = useDateFormat();
    const [isExpanded, setIsExpanded] = useState(false);
    const entries = task.activity.slice(isExpanded ? 0 : -PREVIEW_ENTRY_COUNT).reverse();
    const earlierCount = task.activity.length - PREVIEW_ENTRY_COUNT;

    const commentButton = !checkComment(task) && (
        <Button variant="text" icon="message-circle" label="Comment" onPress={() => openCommentDraft(task.id)} />
    );

    return (
        <SectionCard icon="activity" title="Activity" action={commentButton}>
            <View role="list" style={styles.list}>
                {entries.map((entry) => (
                    <ActivityEntry
                        key={entry.id}
                        entry={entry}
                        actor={task.people[entry.actorId]}
                        dateFormat={dateFormat}
                    />
                ))}
            </View>
            {earlierCount > 0 && (
                <ExpandButton
                    expandLabel={`Show ${earlierCount} more`}
                    isExpanded={isExpanded}
                    onChange={setIsExpanded}
                />
            )}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md },
    avatar: { marginHorizontal: 2, marginTop: spacing.xs },
    labels: { flex: 1 },
    quote: { marginVertical: spacing.xs },
});
