export const LEGAL_STYLES = `
:root { --page-width: 720px; }
article { margin-top: 24px; padding: clamp(16px, 4vw, 32px); border: 1px solid var(--border);
  border-radius: 16px; background: var(--surface); color: var(--text-secondary);
  font-size: 1rem; line-height: 1.6; }
article h2 { color: var(--text); font-size: 1.0625rem; break-after: avoid; }
article h2:not(:first-child) { margin-top: 24px; }
article p, article li { margin-top: 8px; }
article ul { padding-left: 20px; list-style: disc; }
article a, article ::marker { color: var(--accent); }
`;
