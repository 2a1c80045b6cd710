import { isCurrency } from '@cockpit/core/rules/currencies';
import { proposeSprint } from '@cockpit/core/rules/planning';
import { sprintLengthProblem } from '@cockpit/core/rules/sprints';
import type { Velocity } from '@cockpit/core/schemas/planning';
import { sprintPlanSchema, type Sprint, type SprintPlan } from '@cockpit/core/schemas/sprints';
import type { Team } from '@cockpit/core/schemas/teams';
import { getLocales } from 'expo-localization';
import { t } from '@/lib/i18n';
import { currentMoment } from '@/store/clock';

export const planFormSchema = sprintPlanSchema.superRefine((plan, context) => {
  const message = sprintLengthProblem(plan);
  if (message) context.addIssue({ code: 'custom', path: ['endDate'], message });
});

/** Browsers name a region but no currency. */
function likelyCurrency(): string {
  const [{ currencyCode, regionCode }] = getLocales();
  if (currencyCode && isCurrency(currencyCode)) return currencyCode;
  return regionCode === 'US' ? 'USD' : 'EUR';
}

export function prefilledPlan(
  { timeZone, workingDays }: Team,
  previous: Sprint | null,
  velocity: Velocity[],
): SprintPlan {
  const first = { name: t('sprints.firstName'), currency: likelyCurrency() };
  return proposeSprint({ previous, velocity, today: currentMoment(timeZone).day, workingDays, first });
}
