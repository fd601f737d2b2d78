export { ProjectorScreen as default } from '@/features/groups/projector/projector-screen';
