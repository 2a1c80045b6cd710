export { DraggableRows as SortableRows } from './DraggableRows';
