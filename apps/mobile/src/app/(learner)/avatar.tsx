export { AvatarBuilderScreen as default } from '@/features/avatar/avatar-builder-screen';
