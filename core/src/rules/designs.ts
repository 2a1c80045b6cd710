import { tooLarge, type ApiError } from '../api/errors';
import { limits } from './limits';

export const IMAGE_PATH = '/api/uploads/';

export function imageTooLarge(): ApiError {
  return tooLarge(`This image is over ${limits.imageBytes / 1024 / 1024} MB. Choose a smaller one`, 'file');
}
