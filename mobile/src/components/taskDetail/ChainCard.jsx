import { Fragment, useState } from 'react';

import { colors } from '../../constants/theme';
import { describeChainProgress, listEarlierRounds } from '../../utils/chainFormat';
import { formatCount } from '../../utils/format';
import { Divider } from '../Divider';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';
import { ExpandButton } from './ExpandButton';
import { StageTimeline } from './StageTimeline';

export function ChainCard({ task }) {
    const [isExpanded, setIsExpanded] = useState(false);
    const earlierRounds = listEarlierRounds(task);

    return (
        <SectionCard icon="git-commit" title="Approval chain" caption={describeChainProgress(task)}>
            <StageTimeline task={task} stages={task.stages} label="Current round" />
            {isExpanded &&
                earlierRounds.map(({ round, decisions }) => (
                    <Fragment key={round}>
                        <Divider />
                        <Text
                            variant="label"
                            role="heading"
                            aria-level={3}
                            color={colors.textSecondary}
                        >{`Round ${round}`}</Text>
                        <StageTimeline task={task} stages={decisions} label={`Round ${round}`} />
                    </Fragment>
                ))}
            {earlierRounds.length > 0 && (
                <ExpandButton
                    expandLabel={`Show ${formatCount(earlierRounds.length, 'earlier round')}`}
                    collapseLabel="Hide earlier rounds"
                    isExpanded={isExpanded}
                    onChange={setIsExpanded}
                />
            )}
        </SectionCard>
    );
}
