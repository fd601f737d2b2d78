import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ConceptId } from '@money-quests/rules/curriculum';

export const CONCEPT_NAMES: Record<ConceptId, MessageDescriptor> = {
  budgeting: msg`50-30-20 budgeting`,
  tracking: msg`Tracking spending`,
  'cash-flow': msg`Cash flow`,
  saving: msg`Rules of saving`,
  planning: msg`Planning`,
  borrowing: msg`Borrowing`,
  debt: msg`Managing debt`,
  negotiation: msg`Negotiation`,
  risk: msg`Managing risk`,
  resiliency: msg`Resiliency`,
  'money-talk': msg`Money talk`,
};
