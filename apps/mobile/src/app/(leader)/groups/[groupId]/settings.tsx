export { GroupSettingsScreen as default } from '@/features/groups/dashboard/group-settings-screen';
