import type { ProjectionsFor } from '../../offline/projection';
import { changesTo } from '../../offline/rowChanges';
import type { historyRoutes } from './routes';

export const historyProjections: ProjectionsFor<typeof historyRoutes> = {
  'GET /history': { tables: ['history'] },
  'GET /digest': {
    tables: ['history', 'digestMarks', 'projects'],
    apply(digest, changes) {
      const marks = changesTo(changes, 'digestMarks').map(({ row, set }) => set.throughSeq ?? row.throughSeq);
      if (marks.length === 0) return digest;
      const seenSeq = Math.max(...marks);
      const items = digest.items.filter(({ seq }) => seq > seenSeq);
      return { ...digest, items, hasMore: digest.hasMore && items.length === digest.items.length };
    },
  },
};
