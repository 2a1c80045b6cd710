import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const isPageAddress = (url: string): boolean => !/^\/(api|assets)\//.test(url);

export function inlineScriptHashes(webFolder: string): string[] {
  const page = readFileSync(join(webFolder, 'index.html'), 'utf8');
  const scripts = [...page.matchAll(/<script[^>]*>([^]*?)<\/script>/g)].map(([, text]) => text ?? '');
  return scripts.filter(Boolean).map((text) => `'sha256-${hash('sha256', text, 'base64')}'`);
}
