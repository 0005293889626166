const PAGE_STYLES = `
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui, sans-serif; }
  article { border-top: 1px solid; }
  pre { font: inherit; white-space: pre-wrap; }
  label, input { display: block; box-sizing: border-box; width: 100%; }
  input, button { min-height: 2.75rem; margin-bottom: 1rem; padding: 0 1rem; font: inherit; }`;

/** Wraps `bodyHtml`, which must already be escaped, in the page layout of the dev tools. */
export const renderPage = (title: string, bodyHtml: string): string => `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${title}</title>
  <style>${PAGE_STYLES}</style>
  <main><h1>${title}</h1>${bodyHtml}</main>
</html>`;
