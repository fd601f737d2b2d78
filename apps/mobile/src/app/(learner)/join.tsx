export { JoinScreen as default } from '@/features/groups/join/join-screen';
