export { BugScreen as default } from '@/components/qa/BugScreen';
