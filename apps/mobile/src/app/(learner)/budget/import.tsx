export { ImportScreen as default } from '@/features/budget/transfer/import-screen';
