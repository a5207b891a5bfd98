import type { SyntheticEvent } from 'react';

import type { HtmlViewProps } from '@/lib/services';

export function HtmlView({ html, label, height, onContentHeight, onLink }: HtmlViewProps) {
  function connect({
    currentTarget: { contentDocument: page },
  }: SyntheticEvent<HTMLIFrameElement>) {
    if (!page) return;
    const measure = () => page.body.offsetHeight > 0 && onContentHeight(page.body.offsetHeight);
    new ResizeObserver(measure).observe(page.body);
    page.onclick = (event) => {
      const href = (event.target as Element).closest('a')?.getAttribute('href');
      if (!href) return;
      event.preventDefault();
      onLink(href);
    };
  }

  return (
    <iframe
      // A new frame for each page keeps the frame's loads out of the tab's history.
      key={html}
      title={label}
      sandbox="allow-same-origin"
      srcDoc={html}
      scrolling="no"
      onLoad={connect}
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
