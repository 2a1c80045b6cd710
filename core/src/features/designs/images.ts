import * as z from 'zod';
import type { TeamScope } from '../../api/context';
import { conflict, notFound } from '../../api/errors';
import { route, type Route } from '../../api/route';
import { IMAGE_PATH } from '../../rules/designs';
import {
  uploadedImageSchema,
  type DesignItem,
  type Picture,
  type UploadedImage,
} from '../../schemas/designs';
import { requireProject } from '../projects/lookup';

const imageId = (imageUrl: string): string => imageUrl.slice(IMAGE_PATH.length);

export async function storeImage({ store, stamp, now }: TeamScope, picture: Picture): Promise<UploadedImage> {
  const { id, width, height } = await store.images.insert({
    ...stamp(),
    ...picture,
    createdAt: now,
    projectId: null,
  });
  return { imageUrl: `${IMAGE_PATH}${id}`, width, height };
}

/** `POST /uploads`, once its host has read the file. The file's digest tells a repeat from another request. */
export function uploadRoute(picture: Picture): Route {
  return route({
    summary: 'Store an image for a design',
    access: 'member',
    input: z.object({ digest: z.string().optional() }),
    output: uploadedImageSchema,
    status: 201,
    run: (context) => storeImage(context, picture),
  });
}

/** Answers 404 for another team's image or a deleted project's, without reading its bytes. */
export async function checkImageInReach(scope: TeamScope, id: string): Promise<void> {
  const [image] = await scope.store.images.pick(['projectId'], { where: { id } });
  if (!image) throw notFound();
  if (image.projectId) await requireProject(scope, image.projectId);
}

/** Gives an upload to one design, and answers its size. */
export async function claimImage(
  { store }: TeamScope,
  { imageUrl, projectId }: Pick<DesignItem, 'imageUrl' | 'projectId'>,
): Promise<Pick<DesignItem, 'imageWidth' | 'imageHeight'>> {
  const where = { id: imageId(imageUrl) };
  const [image] = await store.images.pick(['projectId', 'width', 'height'], { where });
  if (!image) throw notFound('imageUrl');
  if (image.projectId) throw conflict('image_in_use', 'Another design already uses this image', 'imageUrl');
  await store.images.updateWhere(where, { projectId });
  return { imageWidth: image.width, imageHeight: image.height };
}

export async function removeImage({ store }: TeamScope, imageUrl: string): Promise<void> {
  await store.images.remove({ id: imageId(imageUrl) });
}
