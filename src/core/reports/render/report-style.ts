/** System fonts only: they include Devanagari, and the document must load nothing. */
export const REPORT_STYLE = `
* { box-sizing: border-box; }
body { margin: 0; color: #17211b; font: 9pt/1.4 -apple-system, Roboto, 'Noto Sans', 'Noto Sans Devanagari', sans-serif;
  font-variant-numeric: tabular-nums; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1, h2, p { margin: 0; }
header { display: flex; justify-content: space-between; gap: 18pt; padding-bottom: 8pt; border-bottom: 2pt solid #0f4d35; }
header div { flex: 1; overflow-wrap: anywhere; }
header div + div { text-align: right; }
h1 { color: #0f4d35; font-size: 17pt; line-height: 1.3; }
h2 { padding: 12pt 0 4pt; font-size: 11pt; }
.strong { font-size: 11pt; font-weight: 700; }
.muted { color: #535e56; }
.warning { margin-top: 10pt; padding: 5pt 9pt; border-radius: 6pt; background: #fcebc8; color: #6b4100; font-weight: 700; }
.note { margin-top: 8pt; color: #535e56; }

.figures { display: flex; flex-wrap: wrap; gap: 6pt; margin-top: 10pt; }
.figure { flex: 1; padding: 6pt 9pt; border-radius: 6pt; background: #f6f5f0; white-space: nowrap; }
.figure b { display: block; font-size: 13pt; }
.figure:first-child { background: #dff0e0; }

.legend { margin: 10pt 0 6pt; }
.legend i { display: inline-block; width: 7pt; height: 7pt; margin-right: 4pt; border-radius: 2pt; }
.legend span { margin-right: 14pt; }
.chart { display: flex; break-inside: avoid; }
.group { flex: 1; min-width: 0; color: #535e56; font-size: 7.5pt; text-align: center; }
.bars { display: flex; align-items: flex-end; justify-content: center; gap: 1.5pt; height: 80pt; border-bottom: 0.5pt solid #cfccc0; }
.bars i { width: 32%; max-width: 22pt; border-radius: 2pt 2pt 0 0; }
.series0 { background: #1b6338; }
.series1 { background: #d9a441; }

table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 3pt 4pt; text-align: left; vertical-align: top; }
th { background: #e9e7de; font-size: 8pt; vertical-align: bottom; }
th.title { padding: 0; background: none; }
td { border-bottom: 0.5pt solid #e0ded4; }
td.text { min-width: 44pt; overflow-wrap: anywhere; }
td.name { min-width: 80pt; }
td.date, td.numeric { white-space: nowrap; }
.numeric { text-align: right; }
.mark { width: 15pt; padding: 3pt 0; border-left: 0.5pt solid #e0ded4; font-size: 7.5pt; text-align: center; }
td.signature { width: 100pt; height: 32pt; border: 0.5pt solid #cfccc0; }
.nested td { color: #535e56; }
.nested td.name { padding-left: 16pt; }
.total { break-before: avoid; }
.total td { border-top: 1pt solid #17211b; border-bottom: 0; font-weight: 700; }
.total td.signature { height: auto; border-width: 1pt 0 0; border-color: #17211b; }
.dense td { font-size: 8pt; }
.ranking th.numeric { width: 15%; }

.twoColumns main { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: flex-start; }
.twoColumns table { width: 48%; }
.twoColumns table:first-child { width: 100%; }
.twoColumns td { padding-top: 2pt; padding-bottom: 2pt; font-size: 8pt; }
.twoColumns h2 { padding-top: 8pt; font-size: 10pt; }

.slips { margin-top: 10pt; }
.slip { display: inline-flex; flex-direction: column; width: 50%; min-height: 168pt; padding: 9pt 12pt; border: 0.5pt dashed #7d877f; vertical-align: top; break-inside: avoid; overflow-wrap: anywhere; }
.slip p.muted { font-size: 8pt; }
.slip p.line { display: flex; justify-content: space-between; gap: 10pt; }
.slip p.line :last-child { text-align: right; }
.slip p.value { margin: 2pt 0; padding: 2pt 0; border: solid #17211b; border-width: 0.5pt 0; font-weight: 700; }
.slip p.signature { margin-top: auto; padding-top: 22pt; border-bottom: 0.5pt solid #7d877f; color: #535e56; }
`;
