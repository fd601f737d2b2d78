import type { ActivityKind, ConceptId, IndicatorId } from '@money-quests/rules/curriculum';

export const KIND_LABELS: Record<ActivityKind, string> = {
  minigame: 'Game',
  quiz: 'Quiz',
  simulation: 'Simulation',
  challenge: 'Challenge',
};

export const CONCEPT_LABELS: Record<ConceptId, string> = {
  budgeting: '50-30-20 budgeting',
  tracking: 'Tracking spending',
  'cash-flow': 'Managing cash flow',
  saving: 'Rules of saving',
  planning: 'Financial planning',
  borrowing: 'Borrowing',
  debt: 'Debt management',
  negotiation: 'Financial negotiation',
  risk: 'Managing risk',
  resiliency: 'Resiliency',
  'money-talk': 'Money talk',
};

export const INDICATOR_LABELS: Record<IndicatorId, string> = {
  '1.1': 'Earning from work and from ownership',
  '1.2': 'How skills and education affect pay',
  '2.1': 'Different goals and ways to save',
  '2.2': 'Savings over time: interest and inflation',
  '2.3': 'Investing in assets to build wealth',
  '2.4': 'The link between risk and return',
  '3.1': 'What each purchase gives up',
  '3.2': 'Shopping with good information',
  '4.1': 'Credit: use now, pay later',
  '4.2': 'Comparing the cost of ways to borrow',
  '4.3': 'Credit history and who sees it',
  '5.1': 'Guarding against money risks',
  '5.2': 'Insurance: a fee now for cover later',
  '5.3': 'How behaviour changes the price of insurance',
  '6.1': 'Planning for the future',
  '6.2': 'Weighing up money advice',
};
