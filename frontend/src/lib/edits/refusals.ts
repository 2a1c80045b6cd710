import { limits } from '@cockpit/core/rules/limits';
import { t } from '../i18n';
import type { Edit } from './edit';
import { ownRefusals } from './failures';

export function explainRefusal({ refusal }: Edit): string {
  if (refusal?.code === ownRefusals.tooOld) return t('offline.refusals.tooOld', { days: limits.receiptDays });
  if (refusal?.code === ownRefusals.keptFailing) return t('offline.refusals.keptFailing');
  return refusal?.message ?? '';
}
