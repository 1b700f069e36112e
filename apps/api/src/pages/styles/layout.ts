import { PALETTE } from "@tareline/core";

export const LAYOUT_STYLES = `
:root {
  color-scheme: dark;
  --background: ${PALETTE.background};
  --surface: ${PALETTE.surface};
  --inset: ${PALETTE.inset};
  --divider: ${PALETTE.divider};
  --border: ${PALETTE.border};
  --control-border: ${PALETTE.controlBorder};
  --text: ${PALETTE.text};
  --text-secondary: ${PALETTE.textSecondary};
  --text-muted: ${PALETTE.textMuted};
  --accent: ${PALETTE.accent};
  --accent-tint: ${PALETTE.accent}1F;
  --on-accent: ${PALETTE.onAccent};
  --warning: ${PALETTE.warning};
  --warning-tint: ${PALETTE.warning}1F;
  --page-width: 1040px;
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body { display: flex; flex-direction: column; align-items: center; min-height: 100vh;
  padding: 0 clamp(16px, 4vw, 32px); background: var(--background); color: var(--text);
  font: 0.9375rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%; }
main, .site-header, .site-footer { width: 100%; max-width: var(--page-width); }
main { flex: 1; padding: clamp(16px, 4vw, 40px) 0 48px; }
h1 { font-size: clamp(1.875rem, 6vw, 3rem); font-weight: 800; line-height: 1.12;
  letter-spacing: -0.02em; }
ul { list-style: none; }
strong { font-variant-numeric: tabular-nums; }
small { color: var(--text-muted); font-size: 0.8125rem; }
a { color: inherit; }
a:hover { color: var(--text); }
a:active { opacity: 0.7; }
a:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
.eyebrow { color: var(--accent); font-size: 0.6875rem; font-weight: 700; letter-spacing: 1px;
  text-transform: uppercase; }
.subtitle { margin-top: 8px; color: var(--text-secondary); font-size: 1.0625rem; }

.backdrop { position: absolute; inset: 0 0 auto; z-index: -1; height: min(560px, 100vh);
  overflow: hidden; background: linear-gradient(var(--accent-tint), transparent);
  mask-image: linear-gradient(#000 45%, transparent); }
.backdrop svg { position: absolute; top: -265px; left: min(84% - 450px, 50% - 70px); width: 900px;
  fill: none; stroke: var(--accent); opacity: 0.3; }

.site-header { display: flex; align-items: center; gap: 10px; padding: clamp(16px, 3vw, 24px) 0; }
.mark { width: 32px; }
.wordmark { height: 15px; fill: currentColor; }
.site-footer { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between;
  column-gap: 24px; padding: 16px 0; border-top: 1px solid var(--divider);
  color: var(--text-muted); font-size: 0.8125rem; }
.site-footer nav { display: flex; gap: 16px; }
.site-footer a { min-width: 44px; line-height: 44px; text-underline-offset: 3px; }

.empty-state { display: grid; justify-items: center; gap: 8px; padding: 48px 0; text-align: center; }
.empty-state svg { width: 88px; margin-bottom: 24px; padding: 16px; border-radius: 50%;
  outline: 1px solid var(--control-border); outline-offset: 12px; background: var(--accent-tint);
  fill: none; stroke: var(--accent); stroke-width: 3; stroke-linecap: round; stroke-linejoin: round; }
.empty-state h1, .empty-state h2 { font-size: clamp(1.375rem, 4vw, 1.875rem); }
.empty-state p { max-width: 21rem; color: var(--text-muted); }

@page { margin: 14mm; }
@media print {
  :root {
    color-scheme: light;
    --background: #FFF;
    --surface: #FFF;
    --inset: ${PALETTE.text};
    --divider: #E1E7E4;
    --border: ${PALETTE.textSecondary};
    --control-border: ${PALETTE.textSecondary};
    --text: ${PALETTE.background};
    --text-secondary: ${PALETTE.controlBorder};
    --text-muted: #55615C;
    --accent: #0B6B48;
    --warning: #7D4E00;
    font-size: 12px;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body { display: block; min-height: 0; padding: 0; }
  main { padding: 0; }
  h1 { font-size: 2rem; }
  .site-header { padding: 0 0 16px; }
  .backdrop, .site-footer { display: none; }
}
`;
