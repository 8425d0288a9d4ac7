import { MAX_PAGE_SIZE } from '@countersign/domain/schemas.js';
import { requireSuccess } from './apiClient.js';

/** The notifications of `user`, newest first, that have every property of `filter`. */
export async function listNotifications(user, filter = {}) {
    const { items } = await requireSuccess(user.api.get('/notifications', { limit: MAX_PAGE_SIZE }));
    return items.filter((item) => Object.entries(filter).every(([name, value]) => item[name] === value));
}
