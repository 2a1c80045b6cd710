export { ProjectHomeScreen as default } from '@/components/projects/ProjectHomeScreen';
