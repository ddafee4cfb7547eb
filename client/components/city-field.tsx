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

interface CityFieldProps extends Pick<TextFieldProps, 'error' | 'autoFocus'> {
  value: City | null;
  /** Null as soon as the chosen name is typed over. */
  onChange: (city: City | null) => void;
}

const MAX_SUGGESTIONS = 5;

export function CityField({
  value,
  onChange,
  ...field
}: CityFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const q = typed?.trim() ?? '';
  const searching = q.length >= 2;
  const search = useApiQuery(
    'GET /cities',
    { query: { q } },
    { enabled: searching, keepPrevious: true, staleTime: Infinity },
  );
  const cities = searching
    ? search.data?.items.slice(0, MAX_SUGGESTIONS)
    : undefined;
  const firstCity = cities?.[0];

  function selectCity(city: City): void {
    setTyped(null);
    onChange(city);
  }

  return (
    <Stack gap="sm">
      <TextField
        label={t('city.label')}
        placeholder={t('city.placeholder')}
        hint={cities?.length === 0 ? t('city.none') : undefined}
        icon="map"
        value={typed ?? (value ? formatCity(value) : '')}
        onChangeText={(text) => {
          setTyped(text);
          if (value) onChange(null);
        }}
        onSubmitEditing={() =>
          firstCity && !search.isPlaceholderData && selectCity(firstCity)
        }
        maxLength={limits.nameLength}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        {...field}
      />
      {firstCity && (
        <RowGroup>
          {cities.map((city) => (
            <ListRow
              key={city.id}
              title={formatCity(city)}
              chevron={false}
              onPress={() => selectCity(city)}
            />
          ))}
        </RowGroup>
      )}
      {search.error && (
        <Banner
          tone="danger"
          message={wordError(search.error)}
          action={{ label: t('common.retry'), onPress: search.refetch }}
        />
      )}
    </Stack>
  );
}
