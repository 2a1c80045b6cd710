import type { ActivityEntry, ActivityType } from '../schemas/activity';
import type { ItemType } from '../schemas/fields';
import type { Member } from '../schemas/teams';

/** The kind of item that each type of rollup entry opens. */
export const activityItemTypes: Record<ActivityType, ItemType> = {
  cr_new: 'change_request',
  cr_decided: 'change_request',
  build_result: 'build',
  qa_bug: 'bug',
  qa_run_failed: 'test_run',
};

export const activityTypes = Object.keys(activityItemTypes) as ActivityType[];

export function wantedTypes({ mutedTypes }: Pick<Member, 'mutedTypes'>): ActivityType[] {
  return activityTypes.filter((type) => !mutedTypes.includes(type));
}

/** Nobody is told of what they did themselves. */
export function wantsNotification(member: Member, entry: ActivityEntry): boolean {
  return entry.actorId !== member.userId && wantedTypes(member).includes(entry.type);
}

export function mutedTypesWith(
  member: Pick<Member, 'mutedTypes'>,
  type: ActivityType,
  enabled: boolean,
): ActivityType[] {
  return activityTypes.filter((each) => (each === type ? !enabled : member.mutedTypes.includes(each)));
}
