export type Tone = 'neutral' | 'accent' | 'caution' | 'danger';

export function classes(...names: (string | false | null | undefined)[]): string {
  return names.filter(Boolean).join(' ');
}
