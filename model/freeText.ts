import { mayRevealPhrase, PHRASE_WARNING } from './phraseGuard';
import { countCharacters } from './text';

export type Problems<Field extends string> = Partial<Record<Field, string>>;
export type Checked<Value, Field extends string> = { ok: true; value: Value } | { ok: false; problems: Problems<Field> };
export type SaveResult<Field extends string> = 'saved' | 'notSaved' | Problems<Field>;

/** The one gate that all free text passes before it is saved. Gives the problem, if there is one. */
export function findTextProblem(text: string, limit: number, whenEmpty?: string): string | undefined {
  if (text === '') return whenEmpty;
  const count = countCharacters(text);
  if (count > limit) return `Too long: ${count} characters, and the most is ${limit}.`;
  return mayRevealPhrase(text) ? PHRASE_WARNING : undefined;
}

export const hasProblems = (problems: Problems<string>): boolean => Object.values(problems).some(Boolean);
