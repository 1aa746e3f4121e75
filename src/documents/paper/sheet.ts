import type { PrintJob } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import type { Block } from './blocks';
import { paginate } from './paginate';
import { pt, STYLE_SHEET } from './styles';
import { escapeHtml } from './text';

interface Margins {
  top: number;
  left: number;
  right: number;
}

const FOOTER_BOTTOM = 27;
/** Holds the footer, and two spare lines above it. */
const BOTTOM_MARGIN = 63;
/** A block as tall as the paper can round up and spill onto a blank page. */
const ROUNDING_ROOM = 2;

/** A country's paper, with the `width` and `height` that its margins leave. */
export const sheetOf = (locale: Locale, margins: Margins) => ({
  locale,
  margins,
  width: locale.paper.widthPt - margins.left - margins.right,
  height: locale.paper.heightPt - margins.top - BOTTOM_MARGIN,
});

export type Sheet = ReturnType<typeof sheetOf>;

/**
 * Android prints CSS points at their size. iOS scales the content's width to the paper, so a page
 * block of exactly the paper's width comes out the same on both.
 */
function pageRules({ locale, margins: { top, left, right } }: Sheet) {
  const { widthPt, heightPt } = locale.paper;
  return `@page{size:${pt(widthPt)} ${pt(heightPt)};margin:0}
.page{width:${pt(widthPt)};height:${pt(heightPt - ROUNDING_ROOM)};padding:${pt(top)} ${pt(right)} 0 ${pt(left)}}
footer{left:${pt(left)};right:${pt(right)};bottom:${pt(FOOTER_BOTTOM)}}`;
}

/** Each section starts a page. The name is in the footer of all of them. */
export function printJobOf(sheet: Sheet, name: string, sections: Block[][]): PrintJob {
  const { language, paper, words } = sheet.locale;
  const pages = sections
    .flatMap(blocks => paginate(blocks, sheet.height))
    .map((content, index, all) => {
      const number = fill(words.page, { page: String(index + 1), pages: String(all.length) });
      return `<section class="page"><div class="content">${content}</div>
<footer class="aside"><span>${escapeHtml(name)}</span> <span>${number}</span></footer></section>`;
    });

  const html = `<!DOCTYPE html>
<html lang="${language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(name)}</title>
<style>${STYLE_SHEET}${pageRules(sheet)}</style></head>
<body>${pages.join('\n')}</body></html>`;
  return { html, ...paper };
}
