// Mail clients drop style sheets and most layout rules, hence the tables and inline styles.
import escapeHtml from 'escape-html';

const COLORS = {
    brand: '#0E509E',
    tint: '#E3F2FD',
    page: '#F8FAFC',
    surface: '#FFFFFF',
    line: '#E2E8F0',
    text: '#1E293B',
    muted: '#64748B',
};
const FONT_STYLE = "font-family:Poppins,'Segoe UI',Helvetica,Arial,sans-serif;word-break:break-word";
const TABLE_ATTRIBUTES = 'role="presentation" cellpadding="0" cellspacing="0" border="0"';

function renderParagraph(text) {
    return `<p style="margin:0 0 16px;font-size:15px;line-height:24px">${escapeHtml(text)}</p>`;
}

function renderItem({ title, text, url }) {
    return `
        <div style="padding:14px 0;border-top:1px solid ${COLORS.line}">
            <a href="${escapeHtml(url)}" style="font-size:15px;font-weight:600;color:${COLORS.brand}"
                >${escapeHtml(title)}</a>
            <div style="margin-top:4px;font-size:14px;line-height:22px">${escapeHtml(text)}</div>
        </div>`;
}

function renderCode(code) {
    return `
        <p style="margin:0 0 16px;padding:16px;border-radius:12px;background:${COLORS.tint};color:${COLORS.brand};
            font:700 24px Menlo,Consolas,monospace;letter-spacing:3px;text-align:center">${escapeHtml(code)}</p>`;
}

function renderAction({ label, url }) {
    return `
        <table ${TABLE_ATTRIBUTES} width="100%" style="margin:8px 0 16px"><tr>
            <td align="center" bgcolor="${COLORS.brand}" style="border-radius:12px">
                <a href="${escapeHtml(url)}" style="display:block;padding:14px 24px;${FONT_STYLE};font-size:15px;
                    font-weight:600;color:${COLORS.surface};text-decoration:none">${escapeHtml(label)}</a>
            </td>
        </tr></table>`;
}

function renderHtml({ organizationName, subject, heading, paragraphs, items, code, action, footnote }) {
    return `<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${COLORS.page}">
    <table ${TABLE_ATTRIBUTES} align="center" width="100%" style="max-width:560px">
        <tr><td bgcolor="${COLORS.brand}"
            style="padding:20px 28px;border-radius:16px 16px 0 0;${FONT_STYLE};color:${COLORS.surface}">
            <div style="font-size:20px;font-weight:700">Countersign</div>
            <div style="font-size:13px">${escapeHtml(organizationName)}</div>
        </td></tr>
        <tr><td bgcolor="${COLORS.surface}" style="padding:28px 28px 12px;border:1px solid ${COLORS.line};
            border-top:0;border-radius:0 0 16px 16px;${FONT_STYLE};color:${COLORS.text}">
            <h1 style="margin:0 0 16px;font-size:20px;line-height:28px">${escapeHtml(heading)}</h1>
            ${paragraphs.map(renderParagraph).join('')}
            ${items.map(renderItem).join('')}
            ${code ? renderCode(code) : ''}
            ${action ? renderAction(action) : ''}
        </td></tr>
        <tr><td style="padding:16px 28px;${FONT_STYLE};font-size:12px;line-height:18px;color:${COLORS.muted}">
            ${escapeHtml(footnote)}
        </td></tr>
    </table>
</body>
</html>`;
}

function renderText({ organizationName, heading, paragraphs, items, code, action, footnote }) {
    const blocks = [
        heading,
        ...paragraphs,
        ...items.map(({ title, text, url }) => `${title}\n${text}\n${url}`),
        code && `Your code: ${code}`,
        action && `${action.label}:\n${action.url}`,
        footnote,
        `-- \n${organizationName}`,
    ];
    return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

/**
 * Returns `{ html, text }`. `content` holds unescaped text: `organizationName`, `subject`, `heading`, and optionally
 * `paragraphs`, `items` (`[{ title, text, url }]`), `code`, `action` (`{ label, url }`) and `footnote`.
 */
export function renderMail(content) {
    const completeContent = { paragraphs: [], items: [], footnote: '', ...content };
    return { html: renderHtml(completeContent), text: renderText(completeContent) };
}
