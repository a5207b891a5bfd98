import { escapeHtml } from '../../contract/html';

export const markLineBreaks = (html: string) => html.replace(/\r\n|\n|\r/g, '<br />$&');

export const textToHtml = (text: string) => markLineBreaks(escapeHtml(text));

/** Drops case and accents. Unicode counts ł as a letter of its own, so it stays. */
export const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
