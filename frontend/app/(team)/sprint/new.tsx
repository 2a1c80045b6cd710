export { NewSprintScreen as default } from '@/components/sprints/NewSprintScreen';
