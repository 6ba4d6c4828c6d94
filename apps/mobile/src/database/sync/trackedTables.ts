import { ALL_FIELDS, type RecordType } from '@/database/schema/sync';

interface TrackedTable {
  name: string;
  type: RecordType;
  /** The columns whose values, joined by colons, are the record's ID. */
  idColumns: string[];
  itemIdColumn: string;
  /** The statements that change the whole record. */
  events: ('insert' | 'update' | 'delete')[];
  /** The record's field that an update of each column changes. */
  fieldsByColumn?: Record<string, string>;
}

const ITEM_KEY = {
  type: 'item',
  idColumns: ['id'],
  itemIdColumn: 'id',
} satisfies Partial<TrackedTable>;

/** Items and annotations need no delete event: only sync purges an item, and erasing inserts a row. */
export const TRACKED_TABLES: TrackedTable[] = [
  {
    name: 'collections',
    type: 'collection',
    idColumns: ['id'],
    itemIdColumn: 'id',
    events: ['insert', 'update', 'delete'],
  },
  {
    ...ITEM_KEY,
    name: 'library_items',
    events: ['insert'],
    fieldsByColumn: { title: 'title', collection_id: 'collectionId', deleted_at: 'deletedAt' },
  },
  {
    ...ITEM_KEY,
    name: 'notebooks',
    events: [],
    fieldsByColumn: { page_count: 'pageCount', updated_at: 'updatedAt', cover_color: 'coverColor' },
  },
  { ...ITEM_KEY, name: 'handouts', events: [], fieldsByColumn: { upload_state: ALL_FIELDS } },
  { ...ITEM_KEY, name: 'media_items', events: [], fieldsByColumn: { upload_state: ALL_FIELDS } },
  {
    name: 'notebook_pages',
    type: 'notebookPage',
    idColumns: ['item_id', 'id'],
    itemIdColumn: 'item_id',
    events: ['insert'],
    fieldsByColumn: { sort_key: 'sortKey', paper: 'paper', is_deleted: 'isDeleted' },
  },
  {
    name: 'reading_positions',
    type: 'readingPosition',
    idColumns: ['item_id'],
    itemIdColumn: 'item_id',
    events: ['insert', 'update', 'delete'],
  },
  {
    name: 'bookmarks',
    type: 'bookmark',
    idColumns: ['item_id', 'page_id'],
    itemIdColumn: 'item_id',
    events: ['insert', 'delete'],
  },
  {
    name: 'annotated_attachments',
    type: 'annotatedAttachment',
    idColumns: ['id'],
    itemIdColumn: 'id',
    events: ['insert', 'delete'],
  },
  {
    name: 'annotations',
    type: 'annotation',
    idColumns: ['id'],
    itemIdColumn: 'item_id',
    events: ['insert', 'update'],
  },
  {
    name: 'annotation_tombstones',
    type: 'annotation',
    idColumns: ['annotation_id'],
    itemIdColumn: 'item_id',
    events: ['insert'],
  },
];

function getIdSql({ idColumns }: TrackedTable, rowName: string): string {
  return idColumns.map((column) => `${rowName}.${column}`).join(` || ':' || `);
}

/** Returns the columns and the select list that insert a `sync_changes` row for `rowName`. */
export function getChangeSql(table: TrackedTable, rowName: string, field: string): string {
  return `sync_changes (type, id, item_id, field, base_version)
    select '${table.type}', ${getIdSql(table, rowName)}, ${rowName}.${table.itemIdColumn},
      '${field}', coalesce((select library_cursor from sync_state), 0)`;
}

function createTrigger(table: TrackedTable, event: string, field = '', condition = '1'): string {
  const rowName = event === 'delete' ? 'old' : 'new';
  // The firing statement's conflict policy would override `insert or replace` inside a trigger.
  return `create temp trigger if not exists "track ${event} on ${table.name}"
    after ${event} on ${table.name}
    when ${condition} and not exists (select 1 from sync_state where is_tracking_paused)
    begin
      delete from sync_changes
        where id = ${getIdSql(table, rowName)} and type = '${table.type}' and field = '${field}';
      insert into ${getChangeSql(table, rowName, field)};
    end;`;
}

/**
 * Returns the SQL that records every change of a synced row, whichever code writes it. The triggers
 * are temporary, so a migration that rebuilds a table neither drops nor fires them.
 */
export function createTrackingTriggers(): string {
  const triggers = TRACKED_TABLES.flatMap((table) => [
    ...table.events.map((event) => createTrigger(table, event)),
    ...Object.entries(table.fieldsByColumn ?? {}).map(([column, field]) =>
      createTrigger(table, `update of ${column}`, field, `new.${column} is not old.${column}`),
    ),
  ]);
  return triggers.join('\n');
}
