import type { Person, TestServer } from './server';

/** Monday 1 to Friday 12 March 2027, with 20 points and 1000 euros. */
export const USUAL_SPRINT = {
  name: 'Sprint 1',
  startDate: '2027-03-01',
  endDate: '2027-03-12',
  committedPoints: 20,
  budgetTotal: '1000',
  currency: 'EUR',
};

export async function joinTeam(server: TestServer, lead: Person, email: string) {
  const person = await server.signIn(email);
  const { team } = await lead.call('GET /me');
  await person.call('POST /teams/join', { inviteCode: team!.inviteCode! });
  return person;
}

/** Lena leads and Milo is a member, with one project and no sprint. */
export async function formTeam(server: TestServer, { timeZone = 'UTC', domain = 'example.com' } = {}) {
  const lead = await server.signIn(`lena@${domain}`);
  const team = await lead.call('POST /teams', { name: 'Harbour', timeZone });
  const member = await joinTeam(server, lead, `milo@${domain}`);
  const project = await lead.call('POST /projects', { name: 'Ferry app', key: 'APP' });
  return { lead, member, team, project };
}

/** That team with the usual sprint, active. */
export async function formSprintingTeam(
  server: TestServer,
  {
    sprint: plan = {},
    ...options
  }: Parameters<typeof formTeam>[1] & { sprint?: Partial<typeof USUAL_SPRINT> } = {},
) {
  const formed = await formTeam(server, options);
  const { id } = await formed.lead.call('POST /sprints', {
    projectId: formed.project.id,
    ...USUAL_SPRINT,
    ...plan,
  });
  return { ...formed, sprint: await formed.lead.call('POST /sprints/:id/start', { id }) };
}
