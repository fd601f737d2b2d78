import { t } from '@lingui/core/macro';
import { COURSE } from '@money-quests/course';
import { listActivities, type Quest } from '@money-quests/rules/content';
import { CONCEPT_IDS } from '@money-quests/rules/curriculum';
import { BADGE_ART } from '@/features/badges/art/badge-art';
import { BADGE_VIEW_BOX } from '@/features/badges/art/frames';
import { CONCEPT_NAMES } from '@/features/quests/concept-names';
import { formatDate } from '@/ui/format';
import { html, type Markup } from '../html';
import { createDocumentHtml } from './document';
import { renderDrawing } from './drawing-markup';

export interface Certificate {
  name: string;
  /** YYYY-MM-DD. */
  completionDate: string;
  totalPoints: number;
}

const STYLES = html`<style>
  .sign {
    display: flex;
    flex-direction: column;
    justify-content: space-evenly;
    height: 245mm;
    padding: 8mm 16mm;
    border-width: 12pt;
    border-radius: 18pt;
    outline-width: 2pt;
    outline-offset: -20pt;
    font-size: 14pt;
    text-align: center;
  }
  h1 {
    font-size: 46pt;
  }
  .subtitle {
    font-size: 20pt;
  }
  .name {
    margin-bottom: 10pt;
    padding-bottom: 6pt;
    border-bottom: 2pt solid var(--gold);
    font-size: 30pt;
    line-height: 1.2;
  }
  .quests {
    display: flex;
    gap: 4mm;
    font-size: 11pt;
  }
  .quests div {
    flex: 1;
  }
  svg {
    display: block;
    width: 30mm;
    margin: 0 auto 2mm;
  }
  .note {
    font-size: 10pt;
  }
  .signature {
    width: 70mm;
    margin: 12mm auto 0;
    border-top: 1pt solid var(--ink);
  }
</style>`;

export function getQuestBadgeId(quest: Quest): string {
  return `quest-${quest.id}`;
}

function renderQuestBadge(quest: Quest): Markup {
  const drawing = BADGE_ART[getQuestBadgeId(quest)] ?? [];
  return html`<div>${renderDrawing(drawing, BADGE_VIEW_BOX)}<strong>${quest.title}</strong></div>`;
}

export function createCertificateHtml({ name, completionDate, totalPoints }: Certificate): string {
  const title = t`Certificate of completion`;
  const date = formatDate(completionDate, 'full');
  const activityCount = listActivities(COURSE).length;
  const conceptNames = CONCEPT_IDS.map((conceptId) => t(CONCEPT_NAMES[conceptId]));
  const body = html`<main class="sign">
    <header>
      <h1>${t`Money Quests`}</h1>
      <p class="slab subtitle">${title}</p>
    </header>
    <div>
      <p class="slab name">${name}</p>
      <p>${t`finished all four Quests on ${date}`}</p>
    </div>
    <div class="quests">${COURSE.quests.map(renderQuestBadge)}</div>
    <div>
      <p><strong>${t`${activityCount} activities · ${totalPoints} points`}</strong></p>
      <p class="note">${conceptNames.join(' · ')}</p>
    </div>
    <p class="note signature">${t`Quest Leader`}</p>
  </main>`;
  return createDocumentHtml({ title, styles: STYLES, body });
}
