import type { TFunction } from 'i18next';

import type { Language } from '../../core/schemas/basics.schema';
import { LIGHT } from '../constants/theme';

import { html, type Html } from './html';

export type Wording = { t: TFunction; language: Language };

type Parts = { title: string; subtitle: string; body: Html };

// System fonts only: the phones' PDF writer loads no others.
const STYLE = html`<style>
  @page {
    size: A4;
    margin: 12mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      11pt/1.25 Charter,
      Cambria,
      'Noto Serif',
      serif;
    color: ${LIGHT.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    padding-bottom: 5pt;
    border-bottom: 2pt solid ${LIGHT.brand};
  }
  header > b {
    font-size: 16pt;
    color: ${LIGHT.action};
  }
  h1 {
    font-size: 20pt;
  }
  h2 {
    margin-top: 11pt;
    font-size: 1.25em;
    break-after: avoid;
  }
  table {
    width: 100%;
    margin-top: 6pt;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr,
  .meal {
    break-inside: avoid;
  }
  th,
  td {
    padding: 0.15em 0.45em;
    border-bottom: 0.5pt solid #cbd5e1;
    text-align: left;
    vertical-align: top;
  }
  thead th {
    background: ${LIGHT.actionSurface};
  }
  small,
  footer {
    display: block;
    font-size: 9pt;
    font-weight: normal;
    color: ${LIGHT.muted};
  }
  footer {
    margin-top: 10pt;
    break-inside: avoid;
    break-before: avoid;
  }
  .weekdays {
    font-size: 16pt;
    color: ${LIGHT.action};
  }
  .day + .day {
    break-before: page;
  }
  .meal.long {
    break-inside: auto;
  }
  .meal thead th {
    font-size: 1.15em;
  }
  .option th {
    color: ${LIGHT.accent};
    background: ${LIGHT.background};
  }
  .option {
    break-after: avoid;
  }
  .joined th,
  .joined td {
    border-top: hidden;
  }
  .joined {
    break-before: avoid;
  }
  .joined i {
    font-weight: normal;
    color: ${LIGHT.accent};
  }
  .end {
    text-align: right;
  }
  .figures th,
  .figures td {
    text-align: center;
  }
  .compact {
    font-size: 9.5pt;
  }
  .pair {
    display: flex;
    gap: 14pt;
    align-items: flex-start;
  }
  .pair > * {
    flex: 1;
    min-width: 0;
  }
  .days {
    font-size: 7.5pt;
  }
  .days th,
  .days td {
    padding: 0.25em 0;
    white-space: nowrap;
  }
  .clipped {
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
</style>`;

/** The A4 page that both PDFs share, on every platform. */
export function documentOf(
  { title, subtitle, body }: Parts,
  { t, language }: Wording,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <small>${subtitle}</small>
          </div>
          <b>Denk</b>
        </header>
        ${body}
        <footer>${t('common.disclaimer')}</footer>
      </body>
    </html>`.markup;
}
