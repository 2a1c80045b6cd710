export { TaskSheet as default } from '@/components/tasks/TaskSheet';
