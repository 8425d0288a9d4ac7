import { truncateText } from '@countersign/domain/text.js';
import { useWindowDimensions } from 'react-native';

import { PRIORITY_LABELS } from '../../constants/labels';
import { layout } from '../../constants/theme';
import { useDetailPane } from '../../hooks/useDetailPane';
import { Chip } from '../Chip';
import { Header } from '../Header';
import { Row } from '../Row';
import { StatusChip } from '../StatusChip';

const PRIORITY_CHIPS = { high: { tone: 'danger', icon: 'flag' }, low: { tone: 'muted', icon: 'arrow-down' } };
// The window widths, at normal text size, from which the chips fit into the header's toolbar.
const MIN_TOOLBAR_WIDTHS = { screen: 320, pane: 1100 };
const COMPACT_TITLE_LENGTH = 24;

/** `task` is undefined while loading or deleted. While `isTyping` on a phone, it leaves room for the keyboard. */
export function TaskHeader({ task, menu, isTyping }) {
    const { isBesideList } = useDetailPane();
    const { width, height, fontScale } = useWindowDimensions();
    if (!task) {
        return <Header title="Task" />;
    }
    if (isTyping && Math.min(width, height) < layout.wideBreakpoint) {
        return <Header title={truncateText(task.title, COMPACT_TITLE_LENGTH)} right={menu} />;
    }

    const areChipsInToolbar = width / fontScale >= MIN_TOOLBAR_WIDTHS[isBesideList ? 'pane' : 'screen'];
    const priorityChip = PRIORITY_CHIPS[task.priority];
    const chips = (
        <Row wrap role="group" aria-label="Status" aria-live="polite">
            {priorityChip && <Chip label={PRIORITY_LABELS[task.priority]} {...priorityChip} />}
            <StatusChip status={task.status} />
        </Row>
    );
    const toolbarItems = (
        <>
            {areChipsInToolbar && chips}
            {menu}
        </>
    );

    return (
        <Header title={task.title} titleBelow right={toolbarItems}>
            {!areChipsInToolbar && chips}
        </Header>
    );
}
