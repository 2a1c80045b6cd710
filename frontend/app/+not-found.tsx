import { laterScreen } from '@/components/shell/later';

export default laterScreen('MissingPage');
