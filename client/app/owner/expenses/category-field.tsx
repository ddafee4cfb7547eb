import { limits } from '@aprumo/domain/limits';
import { usualCategories } from '@aprumo/domain/money/expenses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/chip';
import { Field } from '../../../components/field';
import { Row } from '../../../components/layout';
import { TextField } from '../../../components/text-field';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useWorkplace } from '../../../hooks/use-workplace';
import { space } from '../../../theme/tokens';
import type { FormPart } from './spending-form';

/** The usual categories and the shop's own as chips, and a field for a new one. */
export function CategoryField({
  form: { draft, change, errorOf },
}: {
  form: FormPart<{ category: string }>;
}): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const offered =
    useApiQuery('GET /shops/:shopId/expense-categories', { params }).data
      ?.items ?? usualCategories;
  const [saved] = useState(draft.category);
  const [typing, setTyping] = useState(false);
  const error = errorOf('category');
  function choose(category: string): void {
    setTyping(category === '');
    change({ category });
  }
  return (
    <>
      <Field
        label={t('expenses.category')}
        error={
          error && !typing && !draft.category
            ? t('expenses.chooseCategory')
            : null
        }
      >
        <Row
          gap="sm"
          wrap
          role="radiogroup"
          aria-label={t('expenses.category')}
        >
          {[...new Set([...offered, saved])].filter(Boolean).map((category) => (
            <Chip
              key={category}
              label={category}
              selected={!typing && category === draft.category}
              onPress={() => choose(category)}
              style={styles.chip}
            />
          ))}
          <Chip
            label={t('expenses.otherCategory')}
            icon="plus"
            selected={typing}
            onPress={() => choose('')}
            style={styles.chip}
          />
        </Row>
      </Field>
      {typing && (
        <TextField
          label={t('expenses.categoryName')}
          autoFocus
          maxLength={limits.nameLength}
          value={draft.category}
          error={error}
          onChangeText={(category) => change({ category })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: space.md } });
