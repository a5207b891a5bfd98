import type { ColorName } from '@/lib/theme';

export const TONES = {
  neutral: { ink: 'inkSoft', wash: 'well' },
  accent: { ink: 'accentInk', wash: 'accentWash' },
  warning: { ink: 'warningInk', wash: 'warningWash' },
  error: { ink: 'errorInk', wash: 'errorWash' },
} satisfies Record<string, Record<'ink' | 'wash', ColorName>>;

export type Tone = keyof typeof TONES;
