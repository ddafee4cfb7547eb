import { colors, palettes } from '../theme/tokens';
import { Html } from './html';

const { shop } = palettes;

export const pageStyle = new Html(`<style>
@page {
  size: A4;
  margin: 16mm 14mm;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${colors.secondary}; }
}
* { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body { font: 10pt/1.4 Inter, -apple-system, Roboto, Arial, sans-serif; font-variant-numeric: tabular-nums; color: ${colors.body}; overflow-wrap: anywhere; }
header { display: flex; gap: 8mm; justify-content: space-between; align-items: flex-end; padding-bottom: 4mm; margin-bottom: 6mm; border-bottom: 2px solid ${shop.main}; }
header > small { flex: none; text-align: right; }
h1 { font-size: 20pt; line-height: 1.25; color: ${colors.heading}; }
h2 { margin-bottom: 2mm; font-size: 12pt; color: ${colors.heading}; break-after: avoid; }
small { display: block; font-size: 8.5pt; color: ${colors.secondary}; }
section { margin-bottom: 7mm; }
.whole, tr { break-inside: avoid; }
.shop { font-size: 11pt; font-weight: 700; color: ${shop.main}; }
.figures { display: flex; flex-wrap: wrap; gap: 3mm; }
.figures div { flex: 1 1 30%; padding: 3mm 4mm; border: 1px solid ${colors.border}; border-radius: 3mm; }
.figures strong { font-size: 14pt; color: ${colors.heading}; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 1.3mm 2mm; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; overflow-wrap: break-word; }
th { font-size: 8.5pt; background: ${colors.fill}; }
.long { overflow-wrap: anywhere; }
.number { width: 28mm; text-align: right; white-space: nowrap; }
.total { break-before: avoid; font-weight: 700; color: ${colors.heading}; background: ${shop.tint}; }
.signature { width: 90mm; margin: 18mm auto 0; padding-top: 1mm; border-top: 1px solid ${colors.body}; text-align: center; }
svg { display: block; width: 100%; }
</style>`);
