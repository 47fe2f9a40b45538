import {listingStatusSchema, propertyTypeSchema} from '@porchnote/contracts';
import {FormField} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {useEffect, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FilterFormValues} from '../utils/filterForm';
import {MinimumChips, MultiSelectChips} from './FilterChips';

const PRICE_FIELD_NAMES = ['minPrice', 'maxPrice'] as const;

/** Needs a FormProvider whose values include FilterFormValues. */
export function FilterFields(): ReactNode {
  const {t} = useTranslation();
  const {control, getFieldState, trigger} = useFormContext<FilterFormValues>();
  const minPrice = useWatch({control, name: 'filters.minPrice'});

  // The maximum holds the range error, which a lower minimum also resolves.
  useEffect(() => {
    if (getFieldState('filters.maxPrice').invalid) {
      trigger('filters.maxPrice');
    }
  }, [minPrice, getFieldState, trigger]);

  return (
    <>
      <MultiSelectChips
        name="statuses"
        options={listingStatusSchema.options}
        getLabel={status => t(`listings.status.${status}`)}
      />
      <View style={styles.prices}>
        {PRICE_FIELD_NAMES.map(name => (
          <FormField
            key={name}
            control={control}
            name={`filters.${name}`}
            label={t(`searches.filters.${name}`)}
            placeholder={t('searches.filters.any')}
            // A number pad lacks the letters of "600k" and "1.2M".
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            enterKeyHint="done"
            style={styles.price}
          />
        ))}
      </View>
      <MinimumChips name="minBeds" counts={[1, 2, 3, 4, 5]} />
      <MinimumChips name="minBaths" counts={[1, 2, 3, 4]} />
      <MultiSelectChips
        name="types"
        options={propertyTypeSchema.options}
        getLabel={type => t(`listings.type.${type}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prices: {flexDirection: 'row', gap: space.md},
  price: {flex: 1},
});
