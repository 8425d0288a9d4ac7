import escapeHtml from 'escape-html';

const STYLES = `
    body { margin: 0; font: 15px/1.5 system-ui, sans-serif; background: #F8FAFC; color: #1E293B; }
    header { padding: 20px 24px; background: #2E5984; }
    header a { color: #FFFFFF; font-size: 20px; font-weight: 600; }
    main { max-width: 760px; margin: 24px auto; padding: 0 16px; overflow-wrap: anywhere; }
    a { color: inherit; text-decoration: none; }
    h1 { margin: 0; font-size: 20px; }
    p { margin: 0; color: #475569; }
    .card { display: block; margin-bottom: 12px; padding: 16px; border: 1px solid #E2E8F0; border-radius: 16px; background: #FFFFFF; }
    a.card:hover { border-color: #357ABD; }
    iframe { width: 100%; height: 70vh; margin-top: 16px; border: 0; }`;

function renderPage({ head = '', content }) {
    return `<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Countersign mail inbox</title>
    <link rel="icon" href="data:,">
    ${head}
    <style>${STYLES}</style>
</head>
<body>
    <header><a href="/">Countersign mail inbox</a></header>
    <main>${content}</main>
</body>
</html>`;
}

function renderEnvelope({ to, date }) {
    return `<p>To ${escapeHtml(to.text)} · ${date.toLocaleString()}</p>`;
}

function renderMessageLink(message, index) {
    const subject = `<strong>${escapeHtml(message.subject)}</strong>`;
    return `<a class="card" href="/messages/${index}">${subject}${renderEnvelope(message)}</a>`;
}

export function renderInboxPage(messages) {
    const emptyState = '<p class="card">No mail yet. Invite someone or reset a password, and it appears here.</p>';
    return renderPage({
        head: '<meta http-equiv="refresh" content="5">',
        content: messages.map(renderMessageLink).reverse().join('') || emptyState,
    });
}

export function renderMessagePage(message) {
    const frameDocument = escapeHtml(`<base target="_blank">${message.html || message.textAsHtml}`);
    return renderPage({
        content: `<article class="card">
            <h1>${escapeHtml(message.subject)}</h1>
            ${renderEnvelope(message)}
            <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${frameDocument}"></iframe>
        </article>`,
    });
}
