import { PALETTE } from "@tareline/core";
import type { ReactElement, ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { Backdrop, Mark, Wordmark } from "./Artwork";
import { PageLink } from "./PageLink";
import { LAYOUT_STYLES } from "./styles/layout";

const ICON_URL = `data:image/svg+xml;base64,${btoa(renderToStaticMarkup(<Mark />))}`;

interface LayoutProps {
  title: string;
  /** The page's own CSS. */
  styles: string;
  metaTags?: ReactNode;
  children: ReactNode;
}

/** The document of every page. Its styles and images are inline, so a page is one request. */
export function Layout({ title, styles, metaTags, children }: LayoutProps): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={PALETTE.background} />
        <title>{`${title} · Tareline`}</title>
        {metaTags}
        <link rel="icon" href={ICON_URL} />
        <style>{LAYOUT_STYLES + styles}</style>
      </head>
      <body>
        <Backdrop />
        <header className="site-header">
          <Mark />
          <Wordmark />
        </header>
        <main>{children}</main>
        <footer className="site-footer">
          <p>Tareline, the gear list and pack weight planner</p>
          <nav aria-label="Legal">
            <PageLink page="terms">Terms</PageLink>
            <PageLink page="privacy">Privacy</PageLink>
          </nav>
        </footer>
      </body>
    </html>
  );
}
