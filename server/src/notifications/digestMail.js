import { formatCount, truncateText } from '@countersign/domain/text.js';

const MAX_SUBJECT_LENGTH = 120;
const FOOTNOTE =
    'You get this email when notifications stay unread in the app. To stop it, turn off “Push and email” in Profile.';

function getTargetLink({ type, targetId }, publicUrl) {
    return type === 'event'
        ? { label: 'Open the event', url: `${publicUrl}/events/${targetId}` }
        : { label: 'Open the task', url: `${publicUrl}/tasks/${targetId}` };
}

function buildSingleContent(notification, publicUrl) {
    const { title, body } = notification;
    return {
        subject: truncateText(`${title}: ${body}`, MAX_SUBJECT_LENGTH),
        heading: title,
        paragraphs: [body],
        action: getTargetLink(notification, publicUrl),
        footnote: FOOTNOTE,
    };
}

/** The `content` for `sendMail`. `notifications` are the newest of the `totalCount` that the mail is about. */
export function buildDigestContent({ notifications, totalCount }, publicUrl) {
    if (totalCount === 1) {
        return buildSingleContent(notifications[0], publicUrl);
    }
    const countText = formatCount(totalCount, 'new notification');
    return {
        subject: `${countText} in Countersign`,
        heading: `You have ${countText}`,
        paragraphs:
            totalCount > notifications.length
                ? [`Here are the latest ${notifications.length}. The others are in the app.`]
                : [],
        items: notifications.map((notification) => ({
            title: notification.title,
            text: notification.body,
            url: getTargetLink(notification, publicUrl).url,
        })),
        action: { label: 'See all notifications', url: `${publicUrl}/notifications` },
        footnote: FOOTNOTE,
    };
}
