/** In points, at 72 per inch. */
export const A4_PAGE_SIZE = { width: 595, height: 842 };
export const PAGE_MARGIN = 42;

/** Appends the CSS rule that sets the paper size and margins in Chromium and Android's WebView. */
export function appendPageRule(html: string): string {
  return `${html}<style>@page { size: A4; margin: ${PAGE_MARGIN}pt; }</style>`;
}
