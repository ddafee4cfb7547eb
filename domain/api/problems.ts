import type { z } from 'zod';
import type { FieldProblem } from '../typed/parsed';

function problemOf(issue: z.core.$ZodIssue): FieldProblem {
  switch (issue.code) {
    case 'custom':
      return (issue.params as FieldProblem | undefined) ?? { code: 'invalid' };
    case 'invalid_type':
      return {
        code: issue.message.endsWith('undefined') ? 'required' : 'invalid',
      };
    case 'too_small': {
      if (issue.origin === 'string') return { code: 'required' };
      const limit = Number(issue.minimum);
      return {
        code: issue.origin === 'array' ? 'too_few' : 'too_small',
        limit,
      };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return { code: 'too_long', limit };
      return { code: issue.origin === 'array' ? 'too_many' : 'too_big', limit };
    }
    default:
      return { code: 'invalid' };
  }
}

/** The first problem of each field, by its dotted path. */
export function problemsOf(error: z.ZodError): Record<string, FieldProblem> {
  const problems: Record<string, FieldProblem> = {};
  for (const issue of error.issues) {
    problems[issue.path.join('.') || 'body'] ??= problemOf(issue);
  }
  return problems;
}
