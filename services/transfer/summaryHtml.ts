import { i18n } from '@/i18n';
import { currentFormats } from '@/i18n/formats';
import { HEAVY_FROM_SCORE, MODERATE_FROM_SCORE, palette } from '@/theme/palette';

import { SUMMARY_NIGHTS, type Summary } from './summary';
import { wordSummary, type SummaryPage, type TextTable } from './summaryPage';

// The margins are padding, since iOS ignores those of @page. It all fits A4 and the shorter Letter.
const STYLE = `
  @page { margin: 0 }
  * { box-sizing: border-box; margin: 0 }
  body { padding: 40px 48px 0; color: ${palette.ground}; word-break: keep-all;
    font: 11px/15px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif }
  header, .columns { display: flex; gap: 24px; justify-content: space-between; align-items: start }
  .columns > * { flex: 1 }
  h1 { font-size: 22px; line-height: 30px }
  h2 { margin: 16px 0 2px; font-size: 13px; line-height: 18px }
  header b, h2 { color: ${palette.blueFill} }
  header b { font-size: 14px; line-height: 30px }
  dl { margin-top: 12px; padding: 9px 0; border: solid; border-width: 1px 0 }
  dd { font-size: 19px; line-height: 25px; font-weight: bold }
  svg { display: block; width: 100%; height: 122px; font-size: 9px }
  text { stroke: white; stroke-width: 3px; stroke-linejoin: round; paint-order: stroke }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th, td { border-bottom: 1px solid ${palette.textSoft}; text-align: right;
    white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
  th { font-size: 10px; border-color: ${palette.slate} }
  tr > :first-child { text-align: left }
  .factors th:first-child { width: 52% }
  .note { margin-top: 4px; font-size: 10px; line-height: 14px }
  footer { margin-top: 12px }`;

const CHART = { width: 690, left: 24, baseline: 106, height: 92 };
const DATE_WIDTH = 44;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** All text enters the page through here, so none can become markup. */
function element(tag: string, text: string | number, attributes = ''): string {
  return `<${tag} ${attributes}>${escapeHtml(String(text))}</${tag}>`;
}

function note(text: string): string {
  return element('p', text, 'class="note"');
}

function table({ columns }: TextTable, rows: string[][]): string {
  if (rows.length === 0) return '';
  const row = (tag: string, cells: string[]) =>
    `<tr>${cells.map((cell) => element(tag, cell)).join('')}</tr>`;
  return `<table>${row('th', columns)}${rows.map((cells) => row('td', cells)).join('')}</table>`;
}

/** In SVG, because printing drops CSS backgrounds. */
function chart({ scores, from, to }: SummaryPage['trend']): string {
  const { width, left, baseline, height } = CHART;
  const slot = (width - left) / scores.length;
  const barWidth = (0.7 * (width - left)) / SUMMARY_NIGHTS;
  const yOf = (score: number) => baseline - (score * height) / 100;
  const label = (text: string | number, x: number, y: number, anchor: string) =>
    element('text', text, `x="${x}" y="${y}" text-anchor="${anchor}"`);

  const grid = [0, MODERATE_FROM_SCORE, HEAVY_FROM_SCORE, 100].map(
    (score) =>
      `<path d="M${left} ${yOf(score)}H${width}" stroke="${palette.textSoft}"/>` +
      label(score, left - 6, yOf(score) + 3, 'end'),
  );
  const bars = scores.map((score, index) => {
    const x = left + (index + 0.5) * slot;
    return (
      `<path d="M${x} ${baseline}V${yOf(score)}" stroke="${palette.blue}" stroke-width="${barWidth}"/>` +
      label(score, x, yOf(score) - 3, 'middle')
    );
  });
  const inset = Math.max(slot / 2, DATE_WIDTH / 2);
  const dates = [
    label(from, left + inset, baseline + 13, 'middle'),
    label(to, width - inset, baseline + 13, 'middle'),
  ];
  return `<svg viewBox="0 0 ${width} 122">${[...grid, ...bars, ...dates].join('')}</svg>`;
}

/** One sheet, in the app's language, that needs no script, font or picture from anywhere. */
export function summaryHtml(summary: Summary): string {
  const page = wordSummary(summary, currentFormats());
  const { trend, factors, nights } = page;
  const half = Math.ceil(nights.rows.length / 2);
  const figures = page.figures.map(
    ({ label, value }) => `<div>${element('dt', label)}${element('dd', value)}</div>`,
  );
  return `<!doctype html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  ${element('title', page.heading)}
  <style>${STYLE}</style>
</head>
<body>
  <header>
    <div>${element('h1', page.heading)}${element('p', page.period)}</div>
    ${element('b', i18n.t('appName'))}
  </header>
  <dl class="columns">${figures.join('')}</dl>
  ${element('h2', trend.title)}${element('p', trend.sentence)}${chart(trend)}
  <section class="factors">
    ${element('h2', factors.title)}${table(factors, factors.rows)}${note(factors.note)}
  </section>
  ${element('h2', nights.title)}
  <div class="columns">
    <div>${table(nights, nights.rows.slice(0, half))}</div>
    <div>${table(nights, nights.rows.slice(half))}</div>
  </div>
  ${note(nights.note)}
  <footer>${note(page.method)}<strong>${note(page.disclaimer)}</strong></footer>
</body>
</html>`;
}
