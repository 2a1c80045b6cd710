export { AgendaScreen as default } from '@/components/events/AgendaScreen';
