export { InvitationScreen as default } from '@/features/groups/join/invitation-screen';
