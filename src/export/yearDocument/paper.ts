import type { PageLayout } from '../../services/print.service';

export type PaperSize = 'A4' | 'Letter';

export const PAPER_SIZES: readonly PaperSize[] = ['A4', 'Letter'];

export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  A4: { width: 595, height: 842, margin: 42 },
  Letter: { width: 612, height: 792, margin: 42 },
};

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION =
  /[-_](BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(?![A-Za-z])/;

/** `locale` is a language tag such as "en-US" or "zh-Hant-TW". */
export function getDefaultPaperSize(locale: string): PaperSize {
  return LETTER_REGION.test(locale) ? 'Letter' : 'A4';
}
