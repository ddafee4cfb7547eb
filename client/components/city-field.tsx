import type { City } from '@aprumo/domain/api/shops';
import { formatCity } from '@aprumo/domain/format/text';
import { limits } from '@aprumo/domain/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../hooks/use-api-query';
import { wordError } from '../locales/wording';
import { Banner } from './banner';
import { Stack } from './layout';
import { ListRow, RowGroup } from './list-row';
import { TextField, type TextFieldProps } from './text-field';

interface CityFieldProps extends Pick<
  TextFieldProps,
  'error' | 'hint' | 'autoFocus'
> {
  label?: string;
  value: City | null;
  /** Null as soon as the chosen name is typed over. */
  onChange: (city: City | null) => void;
}

const MOST_SUGGESTIONS = 5;

export function CityField({
  label,
  value,
  onChange,
  hint,
  ...field
}: CityFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const q = typed?.trim() ?? '';
  const searching = q.length >= 2;
  const found = useApiQuery(
    'GET /cities',
    { query: { q } },
    { enabled: searching, keepPrevious: true, staleTime: Infinity },
  );
  const cities = searching
    ? found.data?.items.slice(0, MOST_SUGGESTIONS)
    : undefined;
  const best = cities?.[0];

  function choose(city: City): void {
    setTyped(null);
    onChange(city);
  }

  return (
    <Stack gap="sm">
      <TextField
        label={label ?? t('city.label')}
        placeholder={t('city.placeholder')}
        hint={cities?.length === 0 ? t('city.none') : hint}
        icon="map"
        value={typed ?? (value ? formatCity(value) : '')}
        onChangeText={(text) => {
          setTyped(text);
          if (value) onChange(null);
        }}
        onSubmitEditing={() => best && !found.isPlaceholderData && choose(best)}
        maxLength={limits.nameLength}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        {...field}
      />
      {best && (
        <RowGroup>
          {cities.map((city) => (
            <ListRow
              key={city.id}
              title={formatCity(city)}
              chevron={false}
              onPress={() => choose(city)}
            />
          ))}
        </RowGroup>
      )}
      {found.error && (
        <Banner
          tone="danger"
          message={wordError(found.error)}
          action={{ label: t('common.retry'), onPress: found.refetch }}
        />
      )}
    </Stack>
  );
}
