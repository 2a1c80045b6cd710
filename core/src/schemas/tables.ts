import type * as z from 'zod';
import { accountTables } from './accounts';
import { activityEntrySchema } from './activity';
import { buildSchema } from './builds';
import { changeRequestCommentSchema, changeRequestSchema } from './changeRequests';
import { designCommentSchema, designItemSchema, storedImageSchema } from './designs';
import { docSchema } from './docs';
import { sprintEventSchema } from './events';
import { focusItemSchema } from './focus';
import { digestMarkSchema, historyEntrySchema } from './history';
import { importedTaskSchema } from './imports';
import { projectSchema } from './projects';
import { bugSchema, testCaseSchema, testRunSchema } from './qa';
import { receiptSchema } from './receipts';
import { releaseSchema } from './releases';
import { spendEntrySchema } from './spend';
import { sprintSchema } from './sprints';
import { sprintSnapshotSchema } from './sprintView';
import { taskSchema } from './tasks';
import { memberSchema, teamRecordSchema } from './teams';
import { threadMessageSchema } from './threads';

/** Tables that belong to no one team. */
const globalTables = { ...accountTables, teams: teamRecordSchema, receipts: receiptSchema };

/** Tables whose every row belongs to one team. A row that belongs to a project carries its `projectId`. */
export const teamTables = {
  members: memberSchema,
  projects: projectSchema,
  sprints: sprintSchema,
  sprintSnapshots: sprintSnapshotSchema,
  tasks: taskSchema,
  importedTasks: importedTaskSchema,
  spend: spendEntrySchema,
  events: sprintEventSchema,
  focusItems: focusItemSchema,
  history: historyEntrySchema,
  digestMarks: digestMarkSchema,
  changeRequests: changeRequestSchema,
  changeRequestComments: changeRequestCommentSchema,
  builds: buildSchema,
  releases: releaseSchema,
  designs: designItemSchema,
  pins: designCommentSchema,
  images: storedImageSchema,
  docs: docSchema,
  bugs: bugSchema,
  testCases: testCaseSchema,
  testRuns: testRunSchema,
  activity: activityEntrySchema,
  messages: threadMessageSchema,
};

export const allTables = { ...globalTables, ...teamTables };

export type GlobalTableName = keyof typeof globalTables;
export type TeamTableName = keyof typeof teamTables;
export type TableName = keyof typeof allTables;
export type RowOf<Name extends TableName> = z.infer<(typeof allTables)[Name]>;
