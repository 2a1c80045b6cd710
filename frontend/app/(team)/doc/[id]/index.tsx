export { DocScreen as default } from '@/components/docs/DocScreen';
