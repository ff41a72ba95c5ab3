import { GROUPS } from '../../core/schemas/basics.schema';
import { formatDate } from '../helpers/format.helper';
import { formatTotal } from '../helpers/total.helper';

import { documentOf, type Wording } from './document';
import { html, type Html } from './html';
import {
  averageOf,
  countedDays,
  missedMeals,
  type PastDay,
  STANDINGS,
  standingsOf,
  usualSwaps,
} from './visit';

/** What one page has room for. */
const MOST_RANKED = 5;

function averages(days: PastDay[], { t, language }: Wording): Html {
  const rows = GROUPS.map(group => {
    const standings = standingsOf(days, group);
    return html`<tr>
      <th>${t(`common.group.${group}`)}</th>
      <td><b>${formatTotal(averageOf(days, group), language)}</b></td>
      ${STANDINGS.map(kind => html`<td>${standings[kind]}</td>`)}
    </tr>`;
  });
  return html`<h2>${t('exports.visit.averages')}</h2>
    <table class="figures">
      <thead>
        <tr>
          <th>${t('tables.groups')}</th>
          <th>${t('exports.visit.average')}</th>
          ${STANDINGS.map(kind => html`<th>${t(`exports.visit.${kind}`)}</th>`)}
        </tr>
      </thead>
      ${rows}
    </table>`;
}

type Ranked = { text: string; detail: string; figure: string };

function ranking(title: string, entries: Ranked[], { t }: Wording): Html {
  const rows = entries.slice(0, MOST_RANKED).map(
    ({ text, detail, figure }) =>
      html`<tr>
        <th class="clipped" width="64%">
          ${text}<small class="clipped">${detail}</small>
        </th>
        <td class="end">${figure}</td>
      </tr>`,
  );
  return html`<div>
    <h2>${title}</h2>
    ${
      rows.length > 0
        ? html`<table>
            ${rows}
          </table>`
        : t('exports.visit.none')
    }
  </div>`;
}

function rankings(days: PastDay[], wording: Wording): Html {
  const { t, language } = wording;
  const meals = missedMeals(days).map(({ name, time, missed, served }) => ({
    text: name,
    detail: time,
    figure: t('exports.visit.missedOn', { missed, served }),
  }));
  const swaps = usualSwaps(days, language).map(
    ({ group, from, to, times }) => ({
      text: to,
      detail: from
        ? t('swap.onList', { food: from })
        : t(`common.group.${group}`),
      figure:
        times === 1
          ? t('exports.visit.once')
          : t('exports.visit.times', { times }),
    }),
  );
  return html`<div class="pair">
    ${ranking(t('exports.visit.missed'), meals, wording)}
    ${ranking(t('exports.visit.swaps'), swaps, wording)}
  </div>`;
}

function dayTable(days: PastDay[], { t, language }: Wording): Html {
  const rows = days.map(
    ({ date, menu, recorded }) =>
      html`<tr>
        <th>${formatDate(date, 'short', language)}</th>
        ${
          recorded
            ? GROUPS.map(
                group =>
                  html`<td>
                    ${formatTotal(menu.totals[group], language).replace(/ /g, '')}
                  </td>`,
              )
            : html`<td colspan="${GROUPS.length}">
                <i>${t('history.notRecorded')}</i>
              </td>`
        }
      </tr>`,
  );
  return html`<table class="figures days">
    <thead>
      <tr>
        <th></th>
        ${GROUPS.map(group => html`<th>${t(`exports.visit.group.${group}`)}</th>`)}
      </tr>
    </thead>
    ${rows}
  </table>`;
}

/** One page for the dietitian. `days` come newest first, as in History. */
export function visitPdf(
  days: PastDay[],
  today: string,
  wording: Wording,
): string {
  const { t, language } = wording;
  const counted = countedDays(days, today);
  const inOrder = [...days].reverse();
  const half = Math.ceil(days.length / 2);
  const period = [inOrder[0]?.date ?? today, today];
  return documentOf(
    {
      title: t('exports.visit.title', { days: days.length }),
      subtitle: period
        .map(date => formatDate(date, 'dated', language))
        .join(' – '),
      body: html`<div class="compact">
        <h2>
          ${t('exports.visit.counted', { counted: counted.length, days: days.length })}
        </h2>
        <p>${t('exports.visit.basis')}</p>
        ${counted.length > 0 && [averages(counted, wording), rankings(counted, wording)]}
        <h2>${t('exports.visit.dayByDay')}</h2>
        <div class="pair">
          ${[inOrder.slice(0, half), inOrder.slice(half)].map(part => dayTable(part, wording))}
        </div>
      </div>`,
    },
    wording,
  );
}
