export { DesignScreen as default } from '@/components/designs/DesignScreen';
