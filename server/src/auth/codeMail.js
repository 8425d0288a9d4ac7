import { ACCOUNT_LIMITS } from '@countersign/domain/people/authSchemas.js';

const CONTENT_BUILDERS = {
    invitation: ({ organizationName, fullName, url }) => ({
        subject: 'Your invitation to Countersign',
        heading: `Welcome, ${fullName}`,
        paragraphs: [
            `You are invited to the tasks and approvals of ${organizationName}.`,
            'Use the button to choose your password, or enter this code in the app.',
        ],
        action: { label: 'Activate your account', url },
        footnote: `The code works once, for ${ACCOUNT_LIMITS.invitationLifetimeDays} days. If you didn't expect this invitation, you can ignore it.`,
    }),
    reset: ({ fullName, url }) => ({
        subject: 'Reset your Countersign password',
        heading: 'Reset your password',
        paragraphs: [`Hello ${fullName},`, 'Use the button to choose a new password, or enter this code in the app.'],
        action: { label: 'Choose a new password', url },
        footnote: `The code works once, for ${ACCOUNT_LIMITS.resetLifetimeMinutes} minutes. If you didn't ask for it, ignore this email: your password stays as it is.`,
    }),
};

/** The `content` for `sendMail`. */
export function buildCodeContent({ organizationName, publicUrl }, { purpose, recipient }, code) {
    const url = `${publicUrl}/activate?${new URLSearchParams({ email: recipient.email, code })}`;
    return { ...CONTENT_BUILDERS[purpose]({ organizationName, fullName: recipient.fullName, url }), code };
}
