export interface Page {
  offset: number;
  limit: number;
}

export const FIRST_PAGE: Page = { offset: 0, limit: 30 };

/** Keeps a page's ids within SQLite's limit of 999 parameters for one statement. */
const MAX_PAGE_SIZE = 480;

/**
 * Returns null after the last page. Pages double in size, because every loaded
 * page is queried again after a write.
 */
export function getNextPage(page: Page, rowCount: number): Page | null {
  if (rowCount < page.limit) {
    return null;
  }
  const offset = page.offset + page.limit;
  return { offset, limit: Math.min(offset, MAX_PAGE_SIZE) };
}
