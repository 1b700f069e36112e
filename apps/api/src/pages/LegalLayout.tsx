import type { ReactElement, ReactNode } from "react";
import { Layout } from "./Layout";
import { LEGAL_STYLES } from "./styles/legal";

interface LegalLayoutProps {
  title: string;
  summary: string;
  children: ReactNode;
}

export function LegalLayout({ title, summary, children }: LegalLayoutProps): ReactElement {
  return (
    <Layout title={title} styles={LEGAL_STYLES}>
      <h1>{title}</h1>
      <p className="subtitle">{summary}</p>
      <article>{children}</article>
    </Layout>
  );
}
