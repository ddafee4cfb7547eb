import type { Problems, ReadForm } from '@aprumo/domain/typed/form';
import { useState } from 'react';
import { wordProblem } from '../locales/wording';

export type ErrorOf = (path: string) => string | undefined;

interface FormProblems {
  errorOf: ErrorOf;
  /** Hands a form that could be read to `send`, or else shows its problems. */
  submit: <T>(form: ReadForm<T>, send: (value: T) => void) => void;
}

/** A form's errors: those found on the phone, and then the server's. */
export function useProblems(serverErrorOf?: ErrorOf): FormProblems {
  const [problems, setProblems] = useState<Problems>({});
  return {
    errorOf(path) {
      const problem = problems[path];
      return problem ? wordProblem(problem) : serverErrorOf?.(path);
    },
    submit(form, send) {
      setProblems(form.ok ? {} : form.problems);
      if (form.ok) send(form.value);
    },
  };
}
