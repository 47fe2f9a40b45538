import {
  foldForSearch,
  normalizeLine,
  removeDuplicateLabels,
} from '@porchnote/contracts';
import {Chip, ChipGroup, IconButton, TextField} from '@shared/components';
import {describeFieldError} from '@shared/utils/describeError';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const MAX_SUGGESTION_COUNT = 6;

interface LabelListFieldProps {
  /** The path of a `string[]` in the enclosing FormProvider. */
  name: string;
  label: string;
  placeholder: string;
  suggestions?: string[];
}

function filterSuggestions(
  suggestions: string[],
  labels: string[],
  text: string,
): string[] {
  const usedKeys = labels.map(foldForSearch);
  const searchKey = foldForSearch(text);
  return suggestions
    .filter(suggestion => {
      const key = foldForSearch(suggestion);
      return key.includes(searchKey) && !usedKeys.includes(key);
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Text that is typed but not confirmed is the value's last element, so submitting the form keeps it. */
export function LabelListField({
  name,
  suggestions = [],
  ...inputProps
}: LabelListFieldProps): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState} = useController<Record<string, string[]>, string>({
    name,
  });
  const [text, setText] = useState('');
  const pendingLabel = normalizeLine(text);
  const labels = pendingLabel ? field.value.slice(0, -1) : field.value;
  // The errors of single elements come as a sparse array.
  const error = [fieldState.error].flat().find(Boolean);

  function updateField(nextLabels: string[], nextText: string): void {
    const uniqueLabels = removeDuplicateLabels(nextLabels.map(normalizeLine));
    setText(nextText);
    field.onChange([...uniqueLabels, normalizeLine(nextText)].filter(Boolean));
  }

  function changeText(typedText: string): void {
    const parts = typedText.split(',');
    updateField([...labels, ...parts.slice(0, -1)], parts.at(-1) ?? '');
  }

  function addLabel(label: string): void {
    updateField([...labels, label], '');
  }

  return (
    <View>
      <TextField
        {...inputProps}
        ref={field.ref}
        value={text}
        errorMessage={error && describeFieldError(error.message)}
        enterKeyHint="done"
        submitBehavior={pendingLabel ? 'submit' : 'blurAndSubmit'}
        onChangeText={changeText}
        onSubmitEditing={() => addLabel(text)}
        trailing={
          pendingLabel !== '' && (
            <IconButton
              icon="plus-circle"
              color="primary"
              label={inputProps.placeholder}
              onPress={() => addLabel(text)}
            />
          )
        }
      />
      <ChipGroup>
        {labels.map(label => (
          <Chip
            key={label}
            isSelected
            role="button"
            icon="close"
            label={label}
            aria-label={t('contacts.removeLabel', {label})}
            onPress={() =>
              updateField(
                labels.filter(other => other !== label),
                text,
              )
            }
          />
        ))}
        {filterSuggestions(suggestions, labels, text).map(label => (
          <Chip
            key={label}
            role="button"
            icon="plus"
            label={label}
            aria-label={t('contacts.addLabel', {label})}
            onPress={() => addLabel(label)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
