export { DesignRoomScreen as default } from '@/components/designs/DesignRoomScreen';
