export { ThreadScreen as default } from '@/components/threads/ThreadScreen';
