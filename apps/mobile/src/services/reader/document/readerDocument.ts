import type { Annotation } from '@/database/schema/annotations';
import type { PageSize, Paper } from '@/database/schema/library';
import type { RootRoutes } from '@/navigation/routes';
import type { Account } from '@/services/account/account';

export type ReaderItemType = RootRoutes['Reader']['itemType'];

/** What is drawn under the annotations. */
export type PageSource =
  | { kind: 'book'; bookId: string }
  | { kind: 'paper'; papers: Paper[]; pageHeight?: number | null }
  | { kind: 'pdf'; path: string; uri: string; pageSizes: PageSize[] | null };

export interface ReaderDocument {
  title: string;
  pageCount: number;
  /** By page index. Only a notebook's can change. */
  pageIds: string[];
  source: PageSource;
  /** The page that opens while there is no reading position. By default, the first. */
  defaultPageIndex?: number;
  /** Somebody else's annotations, shown read-only under the user's own. */
  baseAnnotations?: Annotation[];
  /** True when the user's own annotations cannot be changed either. */
  isReadOnly?: boolean;
}

/** Rejects with a `UserError` or a `NetworkError` when the item cannot be opened. */
export type ReaderDocumentLoader = (account: Account, itemId: string) => Promise<ReaderDocument>;
