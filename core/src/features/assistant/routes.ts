import type { MemberContext } from '../../api/context';
import { route } from '../../api/route';
import { intentOf, type Intent } from '../../rules/questions';
import { answerSchema, questionRequest } from '../../schemas/assistant';
import { openProjectIds } from '../projects/lookup';
import { myReviews, openBugs } from './openWork';
import { budgets, sprintStatus } from './sprintFigures';
import { whatChanged } from './whatChanged';
import type { Findings } from './words';

const HELP = [
  'I answer five questions about your team:',
  ...[
    'what changed since … (Monday, yesterday, 3 March)',
    'open bugs',
    'my reviews',
    'sprint status',
    'budget',
  ].map((question) => `• ${question}`),
].join('\n');

const answerers: Record<
  Intent,
  (context: MemberContext, projectIds: string[], question: string) => Promise<Findings>
> = {
  what_changed: whatChanged,
  open_bugs: openBugs,
  my_reviews: myReviews,
  sprint_status: sprintStatus,
  budget: budgets,
};

export const assistantRoutes = {
  'POST /assistant/query': route({
    summary: 'Answer one of five fixed questions from the team’s data',
    access: 'member',
    readOnly: true,
    input: questionRequest,
    output: answerSchema,
    async run(context, { text }) {
      const intent = intentOf(text);
      if (!intent) return { intent, text: HELP, items: [] };
      return { intent, ...(await answerers[intent](context, await openProjectIds(context), text)) };
    },
  }),
};
