import { renderMail } from './layout.js';

// An unresponsive SMTP server must not occupy a job slot, or delay a shutdown, for nodemailer's default 10 minutes.
const SMTP_TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

/** How long a sender locks a mail against other servers. Longer than the SMTP timeouts of one mail together. */
export const MAIL_LOCK_MINUTES = 5;

/** Whether the SMTP server refused this recipient or message. Any other error would recur for the next mail. */
export function isMailRejection(error) {
    return ['RCPT TO', 'DATA'].includes(error.command);
}

/** Whether the SMTP server refused the recipient's address permanently. */
export function isRecipientRejection(error) {
    return error.command === 'RCPT TO' && error.responseCode >= 500;
}

/**
 * Sends one mail to `recipient` (`{ fullName, email }`), or throws. `content` is described at `renderMail`.
 * Call it from a job or sweep, never from a request.
 */
export async function sendMail({ config }, recipient, content) {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url: config.smtpUrl, ...SMTP_TIMEOUTS_MS }).sendMail({
        from: config.mailFrom,
        to: { name: recipient.fullName, address: recipient.email },
        subject: content.subject,
        // Suppresses out-of-office replies (RFC 3834).
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...renderMail({ organizationName: config.organizationName, ...content }),
    });
}
