import {Banner} from '@shared/components';
import {describeFieldError} from '@shared/utils/describeError';
import type {ReactNode} from 'react';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FilterFormValues} from '../utils/filterForm';

const VALIDATED_FIELD_NAMES = ['statuses', 'minPrice', 'maxPrice'] as const;

interface FilterErrorBannerProps {
  errors: FieldErrors<FilterFormValues>;
}

/** Repeats the first error beside the submit button, since its field may be scrolled out of view. */
export function FilterErrorBanner({
  errors: {filters = {}},
}: FilterErrorBannerProps): ReactNode {
  const {t} = useTranslation();
  const name = VALIDATED_FIELD_NAMES.find(fieldName => filters[fieldName]);
  return (
    name && (
      <Banner
        isFullWidth
        tone="error"
        message={t('searches.filters.error', {
          label: t(`searches.filters.${name}`),
          message: describeFieldError(filters[name]?.message),
        })}
      />
    )
  );
}
