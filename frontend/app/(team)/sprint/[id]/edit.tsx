export { SprintEditorScreen as default } from '@/components/sprints/SprintEditorScreen';
