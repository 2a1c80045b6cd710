export { QaScreen as default } from '@/components/qa/QaScreen';
