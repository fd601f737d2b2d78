import { t } from '@lingui/core/macro';
import { LEARNER_RECOVERY_CODE_LIFETIME_MONTHS } from '@money-quests/rules/accounts';
import { getWebAppOrigin } from '@/platform/web-app-origin';
import { html } from '../html';
import { createDocumentHtml } from './document';

export interface RecoveryCard {
  nickname: string;
  formattedCode: string;
}

const STYLES = html`<style>
  .cut-line {
    max-width: 120mm;
    margin: 8mm auto;
    padding: 4mm;
    border: 1pt dashed var(--muted);
    text-align: center;
  }
  h1 {
    margin-bottom: 6pt;
    font-size: 14pt;
  }
  .nickname {
    font-size: 14pt;
  }
  .code {
    font-size: 26pt;
    letter-spacing: 1pt;
  }
</style>`;

export function createRecoveryCardHtml({ nickname, formattedCode }: RecoveryCard): string {
  const title = t`Money Quests recovery card`;
  const instructions = t`Forgot your PIN? This code lets you set a new one from the sign-in screen. It works once, for up to ${LEARNER_RECOVERY_CODE_LIFETIME_MONTHS} months.`;
  const warning = t`Anyone with this card can get into your account. Keep it safe, and never leave it on a shared device.`;
  const body = html`<div class="cut-line">
    <div class="sign">
      <h1>${title}</h1>
      <strong class="nickname">${nickname}</strong>
      <p class="slab code">${formattedCode}</p>
      <p>${instructions}</p>
      <p><strong>${warning}</strong></p>
      <p class="note">${getWebAppOrigin()}</p>
    </div>
  </div>`;
  return createDocumentHtml({ title, styles: STYLES, body });
}
