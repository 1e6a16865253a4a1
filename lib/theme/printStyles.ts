import { lightColors } from './colors';

const { paper, paperText, textSupporting, controlOutline, divider, surfaceSecondary } = lightColors;

export const PAGE_MARGIN_IN_POINTS = 42;

const PAGE_STYLES = `
@page { size: A4; margin: ${PAGE_MARGIN_IN_POINTS}pt; }
* { box-sizing: border-box; margin: 0; }
body {
  background: ${paper}; color: ${paperText};
  font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: break-word;
  -webkit-print-color-adjust: exact;
}
h1 { font-size: 22pt; line-height: 1.15; letter-spacing: -0.4pt; }
.strong { font-weight: 700; }
.label { font-size: 8pt; }
.muted { color: ${textSupporting}; }`;

const DARF_STYLES = `
.darf { display: flex; border: 1.2pt solid; }
.darf .column { display: flex; flex-direction: column; width: 48%; }
.darf .column + .column { width: 52%; border-left: 1.2pt solid; }
.darf .box { padding: 6pt 8pt; }
.darf .box + .box { border-top: 0.6pt solid; }
.darf .box p + p { margin-top: 3pt; }
.darf .inline { display: flex; justify-content: space-between; align-items: center; min-height: 28pt; }
.darf .inline p + p { margin: 0; }
.darf .value { font-size: 11.5pt; font-weight: 700; white-space: pre-line; }
.darf .tall { flex: 1; min-height: 56pt; }
.darf .heading { padding: 12pt 8pt; }
.footer { margin-top: 6pt; }`;

const REPORT_STYLES = `
.report h2 { margin-top: 18pt; font-size: 13pt; break-after: avoid; }
.report .note { margin: 1pt 0 6pt; break-after: avoid; }
.report .notice { margin-top: 6pt; padding: 6pt 8pt; border: 0.6pt solid ${controlOutline}; border-radius: 4pt; }
.report .entry { margin-top: 5pt; border: 0.6pt solid ${divider}; border-radius: 4pt; break-inside: avoid; }
.report .entry-heading { display: flex; justify-content: space-between; padding: 4pt 8pt; background: ${surfaceSecondary}; }
.report .fields { display: flex; flex-wrap: wrap; padding: 2pt 0; }
.report .field { width: 25%; padding: 2pt 8pt; }
.report .name { width: 50%; }
.report .description { width: 100%; order: 1; }
.report ul { padding-left: 12pt; break-inside: avoid; }
.report li { margin-top: 3pt; }`;

/** The style sheet of the shared PDFs, which are black on white in every theme. */
export const printStyles = PAGE_STYLES + DARF_STYLES + REPORT_STYLES;
