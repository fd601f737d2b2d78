export { MemberScreen as default } from '@/features/groups/member/member-screen';
