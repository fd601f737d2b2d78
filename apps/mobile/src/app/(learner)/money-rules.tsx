export { MoneyRulesScreen as default } from '@/features/quests/money-rules/money-rules-screen';
