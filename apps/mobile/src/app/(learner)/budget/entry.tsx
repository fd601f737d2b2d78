export { EntryScreen as default } from '@/features/budget/forms/entry-screen';
