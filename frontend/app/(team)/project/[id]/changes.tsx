export { ChangeRequestsScreen as default } from '@/components/changeRequests/ChangeRequestsScreen';
