import { create } from 'zustand';

import { subscribeToUserChange } from '../api/sessionStore';
import { createRandomId } from '../utils/randomId';

/** Maps a task id to its `{ text, idempotencyKey }`, so that a draft stays with its task when the selection changes. */
const useDraftStore = create(() => ({}));

subscribeToUserChange(() => useDraftStore.setState({}, true));

export function useCommentDraft(taskId) {
    return useDraftStore((drafts) => drafts[taskId]);
}

export function useHasCommentDraft(taskId) {
    return useDraftStore((drafts) => Boolean(drafts[taskId]));
}

export function openCommentDraft(taskId) {
    useDraftStore.setState((drafts) => ({
        [taskId]: drafts[taskId] ?? { text: '', idempotencyKey: createRandomId() },
    }));
}

export function setCommentText(taskId, text) {
    useDraftStore.setState((drafts) => ({ [taskId]: drafts[taskId] && { ...drafts[taskId], text } }));
}

export function discardCommentDraft(taskId) {
    useDraftStore.setState({ [taskId]: undefined });
}

/** Discards the draft, unless it was edited while `text` was being sent. */
export function discardSentDraft({ taskId, text }) {
    if (useDraftStore.getState()[taskId]?.text === text) {
        discardCommentDraft(taskId);
    }
}
