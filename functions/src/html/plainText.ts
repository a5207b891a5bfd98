import { Parser } from 'htmlparser2';

import { findBackgroundImages, inlineImage, webUrl, type InlineImage } from './urls';

const BLOCK = /^(?:p|div|li|tr|hr|h[1-6]|blockquote|pre)$/;
const UNSEEN = /^(?:script|style|title)$/;

/** What a reader sees of a log's HTML: its text with line breaks, its links and its pictures. */
export function plainText(html: string, site: string): { text: string; images: InlineImage[] } {
  const images: InlineImage[] = [];
  const lines: string[] = [];
  let line = '';
  let isUnseen = false;
  let href: string | null = null;

  const breakLine = () => {
    lines.push(line.replace(/\s+/g, ' ').trim());
    line = '';
  };
  const endBlock = () => {
    if (line.trim()) breakLine();
  };

  new Parser({
    onopentag(name, attributes) {
      for (const image of findBackgroundImages(attributes, site)) images.push(image);
      if (name === 'br') breakLine();
      else if (BLOCK.test(name)) endBlock();
      else if (UNSEEN.test(name)) isUnseen = true;
      else if (name === 'td') line += ' ';
      else if (name === 'a') href = webUrl(attributes.href, site);
      else if (name === 'img') {
        const image = inlineImage(attributes, site);
        if (image) images.push(image);
      }
    },
    ontext(text) {
      if (!isUnseen) line += text;
    },
    onclosetag(name) {
      if (BLOCK.test(name)) endBlock();
      else if (UNSEEN.test(name)) isUnseen = false;
      else if (name === 'a' && href && !line.includes(href.replace(/\/$/, ''))) {
        line += ` (${href})`;
      }
    },
  }).end(html);
  endBlock();

  return {
    text: lines
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
    images,
  };
}
