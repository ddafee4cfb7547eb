import type { ComponentProps, ReactElement } from 'react';
import { Button, type ButtonVariant } from '../../components/button';
import type { IconName } from '../../components/icon';
import { Sheet } from '../../components/sheet';
import { toast } from '../../components/toast';
import { useConfirm } from '../../components/use-confirm';
import { WriteError } from '../../components/write-error';
import type { Write } from '../../hooks/use-api-mutation';
import { nav } from '../navigation/nav';

/** The options of a write that ends its sheet with a toast. */
export function closing(
  message: string,
  onClose: () => void,
): { onSuccess: () => void } {
  return {
    onSuccess() {
      toast.success(message);
      onClose();
    },
  };
}

/** Returns a `nav.go` that first closes the sheet, which would cover the next screen. */
export function createSheetNavigator(onClose: () => void): typeof nav.go {
  return (...destination) => {
    onClose();
    nav.go(...destination);
  };
}

interface FormSheetProps<Result, Input> extends Omit<
  ComponentProps<typeof Sheet>,
  'footer'
> {
  write: Write<Result, Input>;
  /** The paths whose problems the form shows beside their fields. */
  fields?: string[];
  submitLabel: string;
  onSubmit: () => void;
}

export function FormSheet<Result, Input>({
  write,
  fields,
  submitLabel,
  onSubmit,
  ...sheet
}: FormSheetProps<Result, Input>): ReactElement {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <WriteError write={write} fields={fields} />
          <Button
            label={submitLabel}
            busy={write.isPending}
            onPress={onSubmit}
          />
        </>
      }
    />
  );
}

interface RemoveButtonProps<Result, Input> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  write: Write<Result, Input>;
  input: NoInfer<Input>;
  /** Asked first. */
  question?: { title: string; message: string; confirmLabel: string };
}

export function RemoveButton<Result, Input>({
  label,
  icon = 'trash-2',
  variant = 'soft',
  write,
  input,
  question,
}: RemoveButtonProps<Result, Input>): ReactElement {
  const confirm = useConfirm();
  async function confirmRemoval(): Promise<void> {
    if (question && !(await confirm({ ...question, danger: true }))) return;
    write.mutate(input);
  }
  return (
    <>
      <WriteError write={write} />
      <Button
        label={label}
        icon={icon}
        variant={variant}
        tone="danger"
        small
        busy={write.isPending}
        onPress={confirmRemoval}
      />
    </>
  );
}
