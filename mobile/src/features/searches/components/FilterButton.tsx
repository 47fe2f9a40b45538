import type {ListingFilters} from '@porchnote/contracts';
import {IconButton} from '@shared/components';
import {palette, radius} from '@shared/constants/theme.config';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {countChangedFilters} from '../utils/describeFilters';
import {FilterSheet} from './FilterSheet';

interface FilterButtonProps {
  filters: ListingFilters;
  onApply: (filters: ListingFilters) => void;
}

export function FilterButton(props: FilterButtonProps): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = countChangedFilters(props.filters);
  return (
    <>
      <IconButton
        icon="tune-variant"
        label={
          count > 0
            ? t('searches.filters.titleWithCount', {count})
            : t('searches.filters.title')
        }
        badgeCount={count}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
});
