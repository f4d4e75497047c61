import { i18n } from '@/i18n';
import { currentFormats } from '@/i18n/formats';
import { palette } from '@/theme/palette';

import { nightChart, nightLegend, scoreChart } from './charts';
import type { Summary } from './load';
import { element } from './markup';
import type { TextRow, TextTable } from './tables';
import { wordSummary, type SummaryPage } from './wording';

// iOS ignores the margins of @page, so the sides are padding and its adapter gives the others.
const STYLE = `
  @page { margin: 27pt 0 }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body { padding: 0 48px; color: ${palette.ground}; word-break: keep-all; overflow-wrap: break-word;
    font: 11px/15px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif }
  header, .columns { display: flex; gap: 24px; justify-content: space-between; align-items: baseline }
  .columns > * { flex: 1; min-width: 0 }
  h1 { font-size: 22px; line-height: 30px }
  h2 { margin: 12px 0 1px; font-size: 13px; line-height: 18px; color: ${palette.blueFill};
    break-after: avoid }
  .finding { margin-top: 6px; font-size: 14px; line-height: 20px; font-weight: bold }
  dl { margin-top: 8px; padding: 6px 0; border: solid; border-width: 1px 0 }
  dd { font-size: 19px; line-height: 25px; font-weight: bold }
  svg { display: block; max-width: 100%; overflow: visible; font-size: 9px }
  text { stroke: white; stroke-width: 3px; stroke-linejoin: round; paint-order: stroke }
  ul, li { display: flex; align-items: center }
  ul { flex-wrap: wrap; gap: 0 14px }
  li { gap: 4px }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  tr, .method { break-inside: avoid }
  th, td { padding: 1px 0 1px 8px; border-bottom: 1px solid ${palette.textSoft}; text-align: right;
    vertical-align: top; white-space: pre-line }
  th { font-size: 10px; line-height: 12px; border-color: ${palette.slate}; vertical-align: bottom }
  tr > :first-child { width: 29%; padding-left: 0; text-align: left }
  tr > :last-child { width: 28%; padding-left: 20px; text-align: left }
  .note { margin-top: 3px; font-size: 10px; line-height: 13px }
  .details { break-before: page }
  .notes td:first-child { width: 14% }
  .notes td:last-child { width: auto }`;

const note = (text: string) => element('p', text, 'class="note"');

function table({ title, headings, rows, note: footnote }: TextTable): string {
  const row = (tag: string, { name, figures, remark }: TextRow) =>
    `<tr>${[name, ...figures, remark].map((cell) => element(tag, cell)).join('')}</tr>`;
  const body = rows.map((each) => row('td', each)).join('');
  const grid = body && `<table><thead>${row('th', headings)}</thead>${body}</table>`;
  return element('h2', title) + grid + note(footnote);
}

function notes({ title, entries }: SummaryPage['notes']): string {
  const body = entries
    .map((each) => `<tr>${element('td', each.date)}${element('td', each.note)}</tr>`)
    .join('');
  return body && `${element('h2', title)}<table class="notes">${body}</table>`;
}

/**
 * A first sheet that stands alone, then the details. It is in the app's language, and needs no
 * script, font or picture from anywhere.
 */
export function summaryHtml(summary: Summary, withNotes: boolean): string {
  const formats = currentFormats();
  const page = wordSummary(summary, formats);
  const { trend, method } = page;
  const figures = page.figures.map(
    ({ label, value }) => `<div>${element('dt', label)}${element('dd', value)}</div>`,
  );
  const examples = page.examples.map(
    ({ title, caption, report }) =>
      `<div>${element('h2', title)}${element('p', caption)}${nightChart(report, formats)}</div>`,
  );
  return `<!doctype html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  ${element('title', page.heading)}
  <style>${STYLE}</style>
</head>
<body>
  <header>${element('h1', page.heading)}${element('b', page.period)}</header>
  ${element('p', page.finding, 'class="finding"')}${element('p', page.source)}
  <dl class="columns">${figures.join('')}</dl>
  ${element('h2', trend.title)}${element('p', trend.sentence)}${scoreChart(trend)}
  ${examples.length > 0 ? `<div class="columns">${examples.join('')}</div>${nightLegend()}` : ''}
  ${page.trials ? table(page.trials) : ''}${table(page.factors)}
  <section class="method">
    ${element('h2', method.title)}${method.paragraphs.map(note).join('')}
    <strong>${note(i18n.t('disclaimer'))}</strong>
  </section>
  <section class="details">${table(page.nights)}${withNotes ? notes(page.notes) : ''}</section>
</body>
</html>`;
}
