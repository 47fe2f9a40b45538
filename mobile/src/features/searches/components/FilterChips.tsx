import {Chip, ThemedText} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {describeFieldError} from '@shared/utils/describeError';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface ChipFieldProps {
  name: 'statuses' | 'types' | 'minBeds' | 'minBaths';
  errorCode?: string;
  children: ReactNode;
}

function ChipField({name, errorCode, children}: ChipFieldProps): ReactNode {
  const {t} = useTranslation();
  const label = t(`searches.filters.${name}`);
  return (
    <View role="group" aria-label={label}>
      <ThemedText variant="label">{label}</ThemedText>
      <View style={styles.chips}>{children}</View>
      {errorCode !== undefined && (
        <ThemedText variant="detail" color="error" role="alert">
          {describeFieldError(errorCode)}
        </ThemedText>
      )}
    </View>
  );
}

interface MultiSelectChipsProps<Option extends string> {
  name: 'statuses' | 'types';
  options: Option[];
  getLabel: (option: Option) => string;
}

export function MultiSelectChips<Option extends string>({
  name,
  options,
  getLabel,
}: MultiSelectChipsProps<Option>): ReactNode {
  const {field, fieldState} = useController({name: `filters.${name}`});
  const selection: Option[] = field.value;

  function toggleOption(toggledOption: Option): void {
    field.onChange(
      options.filter(
        option => selection.includes(option) !== (option === toggledOption),
      ),
    );
  }

  return (
    <ChipField name={name} errorCode={fieldState.error?.message}>
      {options.map(option => (
        <Chip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          isSelected={selection.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </ChipField>
  );
}

interface MinimumChipsProps {
  name: 'minBeds' | 'minBaths';
  counts: number[];
}

export function MinimumChips({name, counts}: MinimumChipsProps): ReactNode {
  const {t} = useTranslation();
  const {field} = useController({name: `filters.${name}`});
  return (
    <ChipField name={name}>
      {[0, ...counts].map(count => {
        const label =
          count === 0
            ? t('searches.filters.any')
            : t('searches.filters.minCount', {count});
        return (
          <Chip
            key={count}
            role="radio"
            label={label}
            aria-label={`${t(`searches.filters.${name}`)}: ${label}`}
            isSelected={count === field.value}
            onPress={() => field.onChange(count)}
          />
        );
      })}
    </ChipField>
  );
}

const styles = StyleSheet.create({
  // Narrower gaps than ChipGroup's, so that the six bed counts fit one line of a small phone.
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs},
});
