export { OutboxScreen as default } from '@/components/offline/OutboxScreen';
