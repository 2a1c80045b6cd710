export { ChangeRequestScreen as default } from '@/components/changeRequests/ChangeRequestScreen';
