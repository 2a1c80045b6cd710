export { EditDocScreen as default } from '@/components/docs/EditDocScreen';
