export { TimelineScreen as default } from '@/components/releases/TimelineScreen';
