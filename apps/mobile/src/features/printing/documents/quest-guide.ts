import { t } from '@lingui/core/macro';
import type { Quest } from '@money-quests/rules/content';
import { formatQuestTitle } from '@/features/groups/format';
import { getQuestEnamelName } from '@/ui/theme';
import { html, type Markup } from '../html';
import { createDocumentHtml } from './document';

const STYLES = html`<style>
  section {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5pt 8pt 5pt 0;
    text-align: left;
    vertical-align: top;
  }
  th {
    color: var(--enamel);
    white-space: nowrap;
  }
</style>`;

function renderList(items: string[]): Markup {
  return html`<ol>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ol>`;
}

function renderPlanRow({ minutes, title, text }: Quest['guide']['plan'][number]): Markup {
  return html`<tr>
    <th>${t`${minutes} min`}</th>
    <td><strong>${title}</strong><br />${text}</td>
  </tr>`;
}

export function createGuideHtml(quest: Quest): string {
  const { theme, guide, activities } = quest;
  const { title: activityTitle, materials, steps } = guide.offlineActivity;
  const heading = formatQuestTitle(quest);
  const body = html`
    <header class="sign">
      <strong>${t`Money Quests guide for leaders`}</strong>
      <h1>${heading}</h1>
      ${theme}
    </header>
    <h2>${t`Aims`}</h2>
    ${renderList(guide.aims)}
    <h2>${t`45-minute plan`}</h2>
    <table>
      ${guide.plan.map(renderPlanRow)}
    </table>
    <section>
      <h2>${t`Discussion questions`}</h2>
      ${renderList(guide.discussionQuestions)}
    </section>
    <section>
      <h2>${t`No device needed: ${activityTitle}`}</h2>
      <p><strong>${materials}</strong></p>
      ${renderList(steps)}
    </section>
    <section>
      <h2>${t`Rules of thumb in this Quest`}</h2>
      ${renderList(activities.map((activity) => activity.ruleOfThumb))}
    </section>
  `;
  return createDocumentHtml({
    title: heading,
    enamel: getQuestEnamelName(quest.id),
    styles: STYLES,
    body,
  });
}
