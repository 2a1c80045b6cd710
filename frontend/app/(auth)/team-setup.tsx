export { TeamSetupScreen as default } from '@/components/team/TeamSetupScreen';
