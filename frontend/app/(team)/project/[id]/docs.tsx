export { DocsHubScreen as default } from '@/components/docs/DocsHubScreen';
