import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

interface SearchFieldProps extends InputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...input
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={limits.nameLength}
      right={
        input.value !== '' && (
          <IconButton
            icon="x"
            variant="plain"
            label={t('common.clear')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}
