import { limits } from './limits';
import { parseMoney } from './typed/numbers';
import type { FieldProblem } from './typed/parsed';
import type { VisitService } from './visit';

/** A service at the price that will be charged for it. */
export interface BillLine extends VisitService {
  typedPrice?: string;
  problem?: FieldProblem;
  repriced: boolean;
}

/** A typed price that cannot be used leaves the service's own, and says why. */
export function billLine(service: VisitService, typedPrice?: string): BillLine {
  const line = { ...service, typedPrice, repriced: false };
  if (typedPrice === undefined) return line;
  const price = parseMoney(typedPrice);
  if (!price.ok) return { ...line, problem: { code: price.code } };
  if (price.value > limits.priceCents) {
    return {
      ...line,
      problem: { code: 'money_too_big', limit: limits.priceCents },
    };
  }
  return {
    ...line,
    priceCents: price.value,
    repriced: price.value !== service.priceCents,
  };
}
