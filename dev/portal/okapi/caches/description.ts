import { absoluteLinks, cacheUrl } from '../../site/links';
import type { Cache } from '../../state/cache';
import { SITE_NAME } from '../../state/site';
import { bestVersion, translate } from '../language';

interface Audience {
  siteUrl: string;
  languages: string[];
}

export function attributionNote({ code }: Cache, { siteUrl, languages }: Audience): string {
  const cache = (label: string) => `<a href='${cacheUrl(siteUrl, code)}'>${label}</a>`;
  const site = `<a href='${siteUrl}/'>${SITE_NAME}</a>`;
  const note = {
    en: `This ${cache('geocache')} description comes from the ${site} site.`,
    pl: `Opis ${cache('skrzynki')} pochodzi z serwisu ${site}.`,
  };
  return translate(note, languages);
}

function annotationSection(annotation: string, languages: string[]): string {
  const title = translate(
    { en: 'Notes from the site team', pl: 'Uwagi zespołu serwisu' },
    languages,
  );
  return `<div class="ocTeamCommentSection" style="margin-top: 1em"><b>${title}:</b><br />\n${annotation}<hr /></div>\n`;
}

/** What the site adds to a description follows that description's language. */
export function fullDescription(cache: Cache, audience: Audience, isAttributed: boolean): string {
  const { language, text } = bestVersion(cache.description, audience.languages);
  const languages = [language, ...audience.languages];
  const annotation = cache.teamAnnotation ? annotationSection(cache.teamAnnotation, languages) : '';
  const html = annotation + absoluteLinks(audience.siteUrl, text);
  if (!html || !isAttributed) return html;
  return `${html}\n<p><em>${attributionNote(cache, { ...audience, languages })}</em></p>`;
}
