import {
  boundingBoxSchema,
  savedSearchFieldsSchema,
  type SavedSearch,
} from '@porchnote/contracts';
import {z} from 'zod';
import {createDefaultName} from './defaultName';
import {createFilterFormValues, filterFormSchema} from './filterForm';

const searchAreaSchema = z.object({
  bbox: boundingBoxSchema.nullable(),
  label: z.string().nullable(),
});
export type SearchArea = z.infer<typeof searchAreaSchema>;

export const savedSearchFormSchema = filterFormSchema
  .extend({
    /** Null while the name follows the filters. */
    name: savedSearchFieldsSchema.shape.name.nullable(),
    area: searchAreaSchema,
    alertsOn: z.boolean(),
  })
  .transform(({area, filters, ...fields}) => ({
    ...fields,
    filters: {...filters, bbox: area.bbox ?? undefined},
    areaLabel: area.label,
  }));
export type SavedSearchFormValues = z.input<typeof savedSearchFormSchema>;
export type SavedSearchFormOutput = z.output<typeof savedSearchFormSchema>;

/** A stored search, or the filters and area with which a new one starts. */
export type SavedSearchDraft = Pick<SavedSearch, 'filters' | 'areaLabel'> &
  Partial<SavedSearch>;

export function createSavedSearchFormValues({
  name,
  filters,
  areaLabel,
  alertsOn = true,
}: SavedSearchDraft): SavedSearchFormValues {
  const hasCustomName =
    name !== undefined &&
    name !== createDefaultName(filters, areaLabel, [name]);
  return {
    ...createFilterFormValues(filters),
    name: hasCustomName ? name : null,
    area: {bbox: filters.bbox ?? null, label: areaLabel},
    alertsOn,
  };
}
