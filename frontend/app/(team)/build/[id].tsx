export { BuildScreen as default } from '@/components/builds/BuildScreen';
