import type { Point } from '@aprumo/domain/geo';

/** `blocked` is a refusal that only the system's settings can undo. */
export type LocationFailure = 'denied' | 'blocked' | 'off' | 'slow';

export type Located =
  | { point: Point; failure?: undefined }
  | { point?: undefined; failure: LocationFailure };

export interface LocationService {
  /** Whether `locate` would answer without a prompt. */
  isAllowed(): Promise<boolean>;
  /** Asks for permission if need be. */
  locate(): Promise<Located>;
}
