import type { Ports } from '@cockpit/core/ports/index';
import type { Settings } from '../settings';

export interface RouterOptions {
  ports: Ports;
  settings: Settings;
}
