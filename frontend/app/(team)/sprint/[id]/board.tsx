export { BoardScreen as default } from '@/components/tasks/BoardScreen';
