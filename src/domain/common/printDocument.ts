import escapeHtml from 'escape-html';

const STYLES = `
  @page { margin: 18mm; }
  body { font: 12pt/1.5 system-ui, sans-serif; color: #040906; overflow-wrap: anywhere; }
  h1 { color: #2E7D32; margin: 0; }
  h2, h3 { margin: 14pt 0 4pt; break-after: avoid; }
  p { margin: 4pt 0; white-space: pre-line; }
  svg { display: block; width: 70mm; margin: 6pt 0; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 3pt 0; border-bottom: 1px solid #D9DDD9; }
  td:last-child { text-align: right; }`;

export function renderText(tag: 'h1' | 'h2' | 'h3' | 'p' | 'td' | 'title', text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

export function renderTable(rows: readonly (readonly string[])[]): string {
  const renderedRows = rows.map(
    (cells) => `<tr>${cells.map((cell) => renderText('td', cell)).join('')}</tr>`,
  );
  return `<table>${renderedRows.join('')}</table>`;
}

export function renderGroup(className: string, blocks: readonly string[]): string {
  return `<div class="${className}">${blocks.join('\n')}</div>`;
}

/** User text in `blocks` must come from `renderText` or `renderTable`, which escape it. */
export function renderDocument(title: string, blocks: readonly string[], extraStyles = ''): string {
  const head = `<meta charset="utf-8">${renderText('title', title)}<style>${STYLES}${extraStyles}</style>`;
  return `<!doctype html><html lang="en"><head>${head}</head><body>${blocks.join('\n')}</body></html>`;
}
