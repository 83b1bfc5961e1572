import { unescape } from 'es-toolkit/string';

/** Returns the text of `html` without markup, on one line. */
export function getDocumentText(html: string): string {
  const text = html.replace(/<head>.*<\/head>/s, '').replace(/<[^>]*>/g, ' ');
  return unescape(text).replace(/\s+/g, ' ').trim();
}

/** Returns the text of each row of the year document's table `title`, if it has one. */
export function getTableRows(html: string, title: string): string[] {
  const [, table = ''] = html.split(`role="table" aria-label="${title}"`);
  const [rows = ''] = table.split('</section>');
  return rows.split('<div role="row">').slice(1).map(getDocumentText);
}
