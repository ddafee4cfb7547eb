import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { Sent } from '@aprumo/domain/api/types';
import type { ReadForm } from '@aprumo/domain/typed/form';
import type { ComponentType } from 'react';
import type { ErrorOf } from '../../../../hooks/use-problems';

export type ShopChanges = Sent<'PATCH /shops/:shopId', 'body'>;

export interface FieldsProps<Values> {
  draft: Values;
  change: (some: Partial<Values>) => void;
  errorOf: ErrorOf;
  /** Set by the wizard, where a step's only field takes the focus and submits on the return key. */
  onSubmit?: () => void;
}

/** A part of the shop's profile, which the wizard and the editor each frame and save. */
export interface ShopForm<Values> {
  /** With no shop yet, the values that a new one starts from. */
  valuesOf: (shop?: ShopProfile) => Values;
  read: (values: Values) => ReadForm<ShopChanges>;
  Fields: ComponentType<FieldsProps<Values>>;
  /** The paths whose errors `Fields` shows. */
  paths: string[];
}
