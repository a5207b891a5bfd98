import { useLayoutEffect, useState } from 'react';

import type { HtmlViewProps } from '@/lib/services';

export function HtmlView({ html, label, height, onContentHeight, onLink }: HtmlViewProps) {
  const [loadedFrame, setLoadedFrame] = useState<{ html: string; body?: HTMLElement }>();
  const body = loadedFrame?.html === html ? loadedFrame.body : undefined;

  useLayoutEffect(() => {
    if (!body) return;
    const observer = new ResizeObserver(() => {
      if (body.offsetHeight > 0) onContentHeight(body.offsetHeight);
    });
    function interceptLink(event: MouseEvent) {
      const href = (event.target as Element).closest('a')?.getAttribute('href');
      if (!href) return;
      event.preventDefault();
      onLink(href);
    }
    observer.observe(body);
    body.addEventListener('click', interceptLink);
    return () => {
      observer.disconnect();
      body.removeEventListener('click', interceptLink);
    };
  }, [body, onContentHeight, onLink]);

  return (
    <iframe
      // A new iframe per document keeps its navigations out of the tab's history.
      key={html}
      title={label}
      sandbox="allow-same-origin"
      srcDoc={html}
      scrolling="no"
      onLoad={({ currentTarget }) =>
        setLoadedFrame({ html, body: currentTarget.contentDocument?.body })
      }
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
