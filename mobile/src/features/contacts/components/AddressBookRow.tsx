import type {ImportSkipReason} from '@porchnote/contracts';
import {Glyph, ListRow} from '@shared/components';
import {palette} from '@shared/constants/theme.config';
import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {IndexedEntry} from '../utils/localSearch';
import {describeEntry} from '../utils/describeEntry';
import {SkipReasonTag} from './SkipReasonTag';

interface AddressBookRowProps {
  entry: IndexedEntry;
  isSelected: boolean;
  skipReason: ImportSkipReason | undefined;
  onToggle: (entry: IndexedEntry) => void;
}

export const AddressBookRow = memo(function SelectableRow({
  entry,
  isSelected,
  skipReason,
  onToggle,
}: AddressBookRowProps): ReactNode {
  return (
    <ListRow
      {...describeEntry(entry)}
      role="checkbox"
      aria-checked={isSelected}
      leading={
        isSelected ? (
          <Glyph name="checkbox-marked" color="primary" />
        ) : (
          <Glyph name="checkbox-blank-outline" />
        )
      }
      onPress={() => onToggle(entry)}
      style={[styles.row, isSelected && styles.selected]}>
      {skipReason && <SkipReasonTag reason={skipReason} />}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: {
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: {backgroundColor: palette.primaryTint},
});
