export { LedgerScreen as default } from '@/components/spend/LedgerScreen';
