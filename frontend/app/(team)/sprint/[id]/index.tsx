export { SprintScreen as default } from '@/components/sprints/SprintScreen';
