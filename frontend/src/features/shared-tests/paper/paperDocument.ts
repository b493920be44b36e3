import { formatAttributionNotice, type VariantList } from '@dry-run/domain';
import escapeHtml from 'escape-html';

import { LIGHT_COLORS } from '../../../../constants/colors';
import type { HtmlDocument } from '../../../services/documentPrinter';

// iOS repeats neither fixed elements nor table footers when it prints, so each page is laid out
// here with its own header and footer. Inside the printer's margins, A4 is 638 by 947 CSS pixels
// on iOS and 681 by 1010 on Android, where US Letter is 704 by 944. The page fits all three.
const PAGE_WIDTH = 636;
const PAGE_HEIGHT = 936;
const HEADER_HEIGHT = 48;
const FOOTER_HEIGHT = 48;

export const PAGE_BODY_HEIGHT = PAGE_HEIGHT - HEADER_HEIGHT - FOOTER_HEIGHT;

/** The height of every line in a page's body, from which blocks calculate their heights. */
export const LINE_HEIGHT = 16;

export const CODE_FONT = `12px/${LINE_HEIGHT}px Menlo, 'Droid Sans Mono', monospace`;

const PAGE_CSS = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  color: ${LIGHT_COLORS.text}; overflow-wrap: anywhere;
  font: 13px/${LINE_HEIGHT}px Helvetica, Roboto, Arial, sans-serif;
}
.page { width: ${PAGE_WIDTH}px; margin: 0 auto; }
.page + .page { page-break-before: always; }
header {
  height: ${HEADER_HEIGHT}px; display: flex; align-items: flex-end; gap: 16px; padding-bottom: 6px;
  border-bottom: 2px solid;
}
h1 { flex: 1; font-size: 16px; line-height: 19px; }
main { height: ${PAGE_BODY_HEIGHT}px; }
footer {
  height: ${FOOTER_HEIGHT}px; padding-top: 12px; font-size: 10px; line-height: 12px;
  color: ${LIGHT_COLORS.secondaryText};
}`;

export interface PaperRequest extends VariantList {
  title: string;
  installUrl: string;
}

export interface Page {
  /** Follows the title in the page's header. */
  label: string;
  bodyHtml: string;
}

/** Labels each of `pageBodies` as "<name> · page 1 of 3". */
export function numberPages(name: string, pageBodies: readonly string[]): Page[] {
  return pageBodies.map((bodyHtml, index) => ({
    label: `${name} · page ${index + 1} of ${pageBodies.length}`,
    bodyHtml,
  }));
}

interface DocumentContent {
  /** Follows the test's title in the file name. */
  name: string;
  css: string;
  pages: readonly Page[];
}

export function renderDocument(
  { title, installUrl }: PaperRequest,
  { name, css, pages }: DocumentContent
): HtmlDocument {
  const titleHtml = escapeHtml(title);
  const footerHtml = `<footer>${escapeHtml(formatAttributionNotice(installUrl))}</footer>`;
  const sections = pages.map(
    ({ label, bodyHtml }) => `<section class="page">
<header><h1>${titleHtml}</h1><b>${label}</b></header><main>${bodyHtml}</main>${footerHtml}
</section>`
  );
  const html = `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${titleHtml} ${name}</title><style>${PAGE_CSS}${css}</style></head>
<body>${sections.join('')}</body>
</html>`;
  return { fileName: `${title} ${name}.pdf`, html };
}
