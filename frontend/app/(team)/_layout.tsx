export { TeamGate as default } from '@/components/shell/TeamGate';
