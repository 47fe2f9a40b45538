import {zodResolver} from '@hookform/resolvers/zod';
import type {ListingFilters} from '@porchnote/contracts';
import {
  BottomSheet,
  Button,
  Card,
  cardStyles,
  ScreenFooter,
} from '@shared/components';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {DEFAULT_FILTERS} from '../utils/describeFilters';
import {createFilterFormValues, filterFormSchema} from '../utils/filterForm';
import {FilterErrorBanner} from './FilterErrorBanner';
import {FilterFields} from './FilterFields';

interface FilterSheetProps {
  filters: ListingFilters;
  onApply: (filters: ListingFilters) => void;
  onClose: () => void;
}

/** Render it only while it is open. */
export function FilterSheet({
  filters,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: createFilterFormValues(filters),
  });
  const applyFilters = form.handleSubmit(values => {
    onClose();
    onApply(values.filters);
  });

  return (
    <BottomSheet
      isVisible
      isFullHeight
      title={t('searches.filters.title')}
      onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={cardStyles.content}>
        <FormProvider {...form}>
          <Card>
            <FilterFields />
          </Card>
        </FormProvider>
      </ScrollView>
      <FilterErrorBanner errors={form.formState.errors} />
      <ScreenFooter isRow>
        <Button
          variant="secondary"
          label={t('searches.filters.reset')}
          onPress={() => form.reset(createFilterFormValues(DEFAULT_FILTERS))}
        />
        <Button
          label={t('searches.filters.apply')}
          style={styles.button}
          onPress={() => applyFilters()}
        />
      </ScreenFooter>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
