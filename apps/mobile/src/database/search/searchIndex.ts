const TOKENIZER = "tokenize = 'unicode61 remove_diacritics 2'";

/**
 * The FTS5 tables, and the triggers that keep them current for every writer. It runs at each
 * start: Drizzle describes neither, and a migration that rebuilds a table drops its triggers.
 */
export const CREATE_SEARCH_INDEX_SCRIPT = `
  create virtual table if not exists page_search using fts5(
    text, content = 'page_texts', content_rowid = 'id', prefix = '1 2 3', ${TOKENIZER}
  );
  create trigger if not exists page_search_insert after insert on page_texts begin
    insert into page_search (rowid, text) values (new.id, new.text);
  end;
  create trigger if not exists page_search_delete after delete on page_texts begin
    insert into page_search (page_search, rowid, text) values ('delete', old.id, old.text);
  end;

  create virtual table if not exists note_search using fts5(
    text, annotation_id unindexed, ${TOKENIZER}
  );
  drop trigger if exists note_search_insert;
  create trigger note_search_insert after insert on annotations
  when new.content ->> 'kind' in ('note', 'text') begin
    insert into note_search (text, annotation_id) values (new.content ->> 'text', new.id);
  end;
  drop trigger if exists note_search_delete;
  create trigger note_search_delete after delete on annotations
  when old.content ->> 'kind' in ('note', 'text') begin
    delete from note_search where annotation_id = old.id;
  end;
`;
