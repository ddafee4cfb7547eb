import { sweepExpired } from './sweep-expired';

export const jobs = {
  sweepExpired,
};
