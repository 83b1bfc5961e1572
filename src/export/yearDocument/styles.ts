import { FONTS, PALETTES } from '../../constants/theme.constants';
import { CHART_FONT_SIZE } from '../../domain/charts';
import fontSubsets from './fontSubsets.json';
import type { Markup } from './html';

const colors = PALETTES.light;

// With `swap`, a page that prints before a font is decoded uses the fallback, not blank text.
function createFontFace(
  family: string,
  weight: number,
  fontName: keyof typeof fontSubsets,
): string {
  return `@font-face {
    font-family: ${family}; font-weight: ${weight}; font-display: swap;
    src: url(data:font/woff2;base64,${fontSubsets[fontName]}) format('woff2');
  }`;
}

/**
 * Widths are relative and no height is tied to the page, because WebKit prints
 * a CSS pixel at 0.8 pt and Chromium at 0.75 pt.
 */
export const STYLE_SHEET: Markup = {
  source: `
  ${createFontFace('Fraunces', 600, FONTS.display)}
  ${createFontFace('Inter', 600, FONTS.semiBold)}
  ${createFontFace('Inter', 400, FONTS.regular)}

  * { box-sizing: border-box; margin: 0; }
  html {
    color-scheme: only light;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    font: 12px/1.4 Inter, -apple-system, Roboto, sans-serif;
    color: ${colors.text};
    background: ${colors.background};
    font-synthesis: none;
    overflow-wrap: anywhere;
  }
  h1, h2, .figure-value, .ring text { font-family: Fraunces, Georgia, serif; font-weight: 600; }
  strong, .name, .rank, .score, .overline { font-weight: 600; }
  svg, img { display: block; width: 100%; }
  svg { overflow: visible; }
  text { font-size: ${CHART_FONT_SIZE}px; fill: ${colors.textMuted}; }
  .muted, .overline, .rank, .legend-key { color: ${colors.textMuted}; }
  .name, .score, .rank { font-size: 13px; }
  .legend-key { margin-left: 14px; white-space: nowrap; }
  .legend-key i { display: inline-block; width: 9px; height: 9px; margin-right: 2px; border-radius: 50%; }

  /* A4 is the taller page, so its cover has room for wider gaps. */
  .cover { --gap: 14px; }
  [data-paper='A4'] .cover { --gap: 32px; }
  header { display: flex; align-items: center; margin-bottom: var(--gap); }
  .title { flex: 1; }
  .overline { letter-spacing: 0.06em; text-transform: uppercase; }
  h1 { font-size: 84px; line-height: 1; letter-spacing: -0.02em; }
  .averages { margin-right: 20px; line-height: 22px; white-space: nowrap; }
  .averages div { display: flex; justify-content: space-between; gap: 12px; }
  .ring { width: 100px; }
  .ring text { font-size: 29px; fill: ${colors.text}; text-anchor: middle; }
  .map { border-radius: 14px; }
  .map-note { padding: 12px 16px; border-radius: 12px; background: ${colors.surface}; }
  .figures { display: flex; align-items: flex-end; gap: 16px; margin: var(--gap) 0; break-inside: avoid; }
  .figure { flex: 1; white-space: nowrap; }
  .companion { flex: 2; white-space: normal; }
  .figure-value { font-size: 38px; line-height: 1.2; }
  .months { break-inside: avoid; text-anchor: middle; }
  .with-map .cover { break-after: page; }

  section + section { padding-top: 26px; }
  .with-map .cover + section { padding-top: 0; }
  h2 { font-size: 22px; line-height: 1.3; }
  /* WebKit ignores "break-after: avoid". The padding reserves room for a first row instead. */
  .heading {
    display: flex; align-items: baseline; justify-content: space-between;
    padding-bottom: 86px; margin-bottom: -80px; break-inside: avoid;
  }
  [role='row'] {
    display: flex; align-items: center; gap: 12px; padding: 6px 0;
    border-bottom: 1px solid ${colors.border}; break-inside: avoid;
  }
  .rank { width: 3%; white-space: nowrap; }
  [role='row']:first-child .rank { color: ${colors.accent}; }
  .dish, .place { flex: 1; }
  .bar { width: 50%; padding-top: 6px; }
  .area { width: 34%; }
  .visits { width: 12%; }
  .score { width: 5%; text-align: right; white-space: nowrap; }
  `,
};
