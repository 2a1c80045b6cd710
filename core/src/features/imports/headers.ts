import type { ColumnMapping, ImportField } from '../../schemas/imports';

/** Letters and digits alone, without case or accents, so that `Story_Points` equals `story points`. */
export function bareWords(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const group = (names: string): string[] => names.split(',').map(bareWords);

// For each field, groups of names from best to worst. The first group that a file has is the one used.
// Jira translates its headers, so its German, French, Spanish and Portuguese ones are here too.
const HEADER_NAMES: Record<ImportField, string[][]> = {
  title: [
    group('Summary, Zusammenfassung, Résumé, Resumen, Resumo'),
    group('Title, Titel, Titre, Título, Task title, Issue title'),
    group('Task, Task name, Story, User story, Work item'),
    group('Name, Item'),
  ],
  points: [
    group('Story points, Story point estimate, Story point'),
    group('Points, Pts, SP, Punkte, Puntos, Pontos'),
    group('Estimate, Estimation, Effort'),
    group('Size'),
  ],
  status: [
    group('Status category, Statuskategorie, Catégorie d’état, Categoría de estado, Status, État, Estado'),
    group('State'),
    group('Done, Completed'),
  ],
  assignee: [
    group(
      'Assignee, Assignees, Assigned to, Bearbeiter, Zugewiesene Person, Responsable, Persona asignada, Responsável',
    ),
    group('Owner, Who'),
  ],
  key: [
    group('Issue key, Work item key, Vorgangsschlüssel, Clé de ticket, Clave de incidencia, Key'),
    group('URL'),
    group('ID, Identifier'),
  ],
};

const headerName = (cell: string): string =>
  bareWords(cell.slice(0, 100)).replace(
    /^customfield|^benutzerdefiniertefelder|^champspersonnalises|^campopersonalizado/,
    '',
  );

export function mappingFromHeader(header: readonly string[]): ColumnMapping {
  const names = header.map(headerName);
  const columnsFor = (field: ImportField): number[] =>
    HEADER_NAMES[field]
      .map((aliases) => aliases.map((alias) => names.indexOf(alias)).filter((column) => column >= 0))
      .find((columns) => columns.length > 0) ?? [];
  return {
    title: columnsFor('title').slice(0, 1),
    points: columnsFor('points'),
    status: columnsFor('status'),
    assignee: columnsFor('assignee').slice(0, 1),
    key: columnsFor('key').slice(0, 1),
  };
}

/** How many of the five fields a row would name, were it the header. */
export function knownHeaderCount(cells: readonly string[]): number {
  return Object.values(mappingFromHeader(cells)).filter((columns) => columns.length > 0).length;
}
