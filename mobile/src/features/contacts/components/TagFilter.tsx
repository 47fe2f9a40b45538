import {Chip, ChipBar} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface TagFilterProps {
  tags: string[];
  selectedTag: string | undefined;
  onSelect: (tag: string | undefined) => void;
}

export function TagFilter({
  tags,
  selectedTag,
  onSelect,
}: TagFilterProps): ReactNode {
  const {t} = useTranslation();
  return (
    tags.length > 0 && (
      <ChipBar>
        {[undefined, ...tags].map(tag => (
          <Chip
            key={tag ?? ''}
            role="radio"
            label={tag ?? t('contacts.allTags')}
            isSelected={tag === selectedTag}
            onPress={() => onSelect(tag)}
          />
        ))}
      </ChipBar>
    )
  );
}
