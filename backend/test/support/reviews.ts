import type { InputOf } from '@cockpit/core/api/routes';
import type { Person } from './server';

type RequestFields = Partial<InputOf<'POST /change-requests'>>;

export function draftRequest(person: Person, projectId: string, fields: RequestFields = {}) {
  return person.call('POST /change-requests', {
    projectId,
    title: 'Dark mode',
    description: 'For night sailings',
    pointsDelta: 3,
    ...fields,
  });
}

export async function proposeRequest(person: Person, projectId: string, fields: RequestFields = {}) {
  const { id } = await draftRequest(person, projectId, fields);
  return person.call('POST /change-requests/:id/propose', { id });
}

export function iosBuild(projectId: string, version: string, buildNumber: number) {
  return { projectId, platform: 'ios', version, buildNumber, signed: true, artifactNote: '' } as const;
}
