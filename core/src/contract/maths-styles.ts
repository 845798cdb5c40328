/** Any page that shows a question needs these: Chromium draws no bar, stroke or alignment in MathML by itself. */
export const MATHS_STYLES = `
math { padding: 0.15em 0; font-size: 1.1em; font-weight: normal; math-style: normal; }
.tml-left { text-align: -webkit-left; }
.tml-right { text-align: -webkit-right; }
.upstrike, .downstrike { display: none; }
@supports not (-webkit-backdrop-filter: blur(0)) {
  .tml-overline, .longdiv-top { padding-top: 0.1em; border-top: 0.07em solid; }
  .tml-underline { padding-bottom: 0.1em; border-bottom: 0.07em solid; }
  .longdiv-top { padding-left: 0.2em; border-left: 0.07em solid; }
  menclose[notation*='strike'] { background: linear-gradient(to top left, transparent 46%, currentColor 47% 53%, transparent 54%); }
}`;
