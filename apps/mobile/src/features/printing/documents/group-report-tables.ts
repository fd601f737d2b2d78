import { t } from '@lingui/core/macro';
import { CONCEPT_IDS } from '@money-quests/rules/curriculum';
import {
  getScoreLevel,
  summarizeCheckUps,
  type GroupMember,
  type ScoreAverages,
} from '@money-quests/rules/groups';
import { PASSING_SCORE } from '@money-quests/rules/progress';
import {
  formatCheckUpCount,
  getCheckUpNote,
  listCheckUpRows,
} from '@/features/groups/check-up-text';
import { formatColumnValue, listProgressColumns } from '@/features/groups/columns';
import { formatLastActive, formatNumber, formatPercent } from '@/features/groups/format';
import { CONCEPT_NAMES } from '@/features/quests/concept-names';
import { html, type Markup } from '../html';

function renderCell(text: string): Markup {
  return html`<td>${text}</td>`;
}

function renderScoreCell(scores: ScoreAverages | null): Markup {
  if (scores === null) return renderCell(formatNumber(null));
  const { bestScore, firstTryScore } = scores;
  return html`<td class="${getScoreLevel(bestScore)}">${bestScore} / ${firstTryScore}</td>`;
}

function renderRow(label: string, cells: Markup[]): Markup {
  return html`<tr>
    <th scope="row">${label}</th>
    ${cells}
  </tr>`;
}

function renderTable(columnLabels: string[], rows: Markup[], className = ''): Markup {
  return html`<table class="${className}">
    <thead>
      <tr>
        ${columnLabels.map((label) => html`<th scope="col">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderCheckUp(members: GroupMember[]): Markup {
  const report = summarizeCheckUps(members);
  const rows = (report ? listCheckUpRows(report) : []).map(({ label, before, after }) =>
    renderRow(label, [before, after].map(formatPercent).map(renderCell)),
  );
  const columnLabels = [t`Right answers`, t`Before`, t`After`];
  return html`<section>
    <h2>${t`Check-up`}</h2>
    <p>${formatCheckUpCount(report, members.length)}</p>
    ${report ? renderTable(columnLabels, rows, 'check-up') : ''}
    <p class="note">${getCheckUpNote()}</p>
  </section>`;
}

export function renderMemberTable(members: GroupMember[]): Markup {
  const columns = listProgressColumns();
  const rows = members.map((member) => {
    const texts = columns.map((column) => formatColumnValue(column, column.getValue(member)));
    return renderRow(member.nickname, [...texts, formatLastActive(member)].map(renderCell));
  });
  return html`
    <h2>${t`Members`}</h2>
    <p class="note">${t`Quiz scores are averages. A dash means not tried yet.`}</p>
    ${renderTable([t`Nickname`, ...columns.map(({ label }) => label), t`Last active`], rows)}
  `;
}

export function renderHeatMap(members: GroupMember[]): Markup {
  const conceptNames = CONCEPT_IDS.map((conceptId) => t(CONCEPT_NAMES[conceptId]));
  const rows = members.map(({ nickname, conceptMastery }) =>
    renderRow(
      nickname,
      CONCEPT_IDS.map((conceptId) => renderScoreCell(conceptMastery[conceptId])),
    ),
  );
  const note = t`Average best score / average first try. A dark cell has a best score under ${PASSING_SCORE}.`;
  return html`
    <h2>${t`Concepts`}</h2>
    <p class="note">${note}</p>
    ${renderTable([t`Nickname`, ...conceptNames], rows, 'heat-map')}
  `;
}
