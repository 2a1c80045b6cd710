export { TestRunScreen as default } from '@/components/qa/TestRunScreen';
