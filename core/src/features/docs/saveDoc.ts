import type { MemberContext } from '../../api/context';
import { decisionFields } from '../../rules/docs';
import type { Doc, DocSave, SavedDoc } from '../../schemas/docs';
import { definedFields } from '../../store/table';
import { checkLink, requireInProject } from '../projects/lookup';

interface BodySave {
  body: string;
  baseRevision: number;
  writer: string;
}

/** Nobody but this writer has changed the body since the revision that the save was based on. */
function followsOn(doc: Doc, { baseRevision, writer }: BodySave): boolean {
  const earliest = doc.writer === writer ? doc.writerSince : doc.revision;
  return baseRevision >= earliest && baseRevision <= doc.revision;
}

function nextBody(doc: Doc, { body, writer }: BodySave): Partial<Doc> {
  const writerSince = doc.writer === writer ? doc.writerSince : doc.revision;
  return { body, revision: doc.revision + 1, writer, writerSince };
}

/** Saves that waited offline together all go to one copy. */
async function keepAsCopy({ store, stamp, user }: MemberContext, doc: Doc, save: BodySave): Promise<Doc> {
  const { body, baseRevision, writer } = save;
  const same = { conflictOfId: doc.id, createdBy: user.id, writer, writerSince: baseRevision };
  const copy = await store.docs.first({ where: same });
  if (copy) return store.docs.update(copy, { ...nextBody(copy, save), updatedAt: doc.updatedAt });
  return store.docs.insert({
    ...doc,
    ...stamp(),
    ...same,
    body,
    revision: baseRevision + 1,
    releaseId: null,
  });
}

/** The last write wins for every field but the body, where a conflict keeps both texts. */
export async function saveDoc(
  context: MemberContext,
  { id, body, baseRevision = 0, deviceId, ...fields }: DocSave,
): Promise<SavedDoc> {
  const { store, user, now } = context;
  const doc = await requireInProject(context, store.docs, id);
  await checkLink(store.releases, fields.releaseId, doc.projectId, 'releaseId');
  const touch = { updatedAt: now, updatedBy: user.id };
  const edited = { ...doc, ...definedFields(fields) };
  const changes = { ...definedFields(fields), ...decisionFields(edited) };

  const save = { body: body ?? doc.body, baseRevision, writer: `${user.id}/${deviceId ?? ''}` };
  const changesBody = save.body !== doc.body;
  if (changesBody && !followsOn(doc, save)) {
    const copy = await keepAsCopy(context, { ...doc, ...changes, ...touch }, save);
    return { ...(await store.docs.update(doc, changes)), conflictedCopyId: copy.id };
  }
  const saved = await store.docs.update(doc, {
    ...changes,
    ...touch,
    ...(changesBody && nextBody(doc, save)),
  });
  return { ...saved, conflictedCopyId: null };
}
