export { NewDocScreen as default } from '@/components/docs/NewDocScreen';
