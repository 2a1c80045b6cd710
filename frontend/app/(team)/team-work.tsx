export { TeamWorkScreen as default } from '@/components/tasks/TeamWorkScreen';
