export { BuildCenterScreen as default } from '@/components/builds/BuildCenterScreen';
