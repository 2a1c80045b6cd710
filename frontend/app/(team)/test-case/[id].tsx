export { TestCaseScreen as default } from '@/components/qa/TestCaseScreen';
