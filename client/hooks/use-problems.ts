import type { Problems, ReadForm } from '@aprumo/domain/typed/form';
import type { FieldProblem } from '@aprumo/domain/typed/parsed';
import { useState } from 'react';

export type ErrorOf = (path: string) => FieldProblem | undefined;

interface FormProblems {
  errorOf: ErrorOf;
  /** Hands a form that could be read to `send`, or else shows its problems. */
  submit: <T>(form: ReadForm<T>, send: (value: T) => void) => void;
}

/** A form's errors: those found on the phone, and then the server's. */
export function useProblems(serverErrorOf?: ErrorOf): FormProblems {
  const [problems, setProblems] = useState<Problems>({});
  return {
    errorOf: (path) => problems[path] ?? serverErrorOf?.(path),
    submit(form, send) {
      setProblems(form.ok ? {} : form.problems);
      if (form.ok) send(form.value);
    },
  };
}
