import type {MemberState} from '@porchnote/contracts';
import {StatusTag} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface MemberStateTagProps {
  memberState: MemberState;
}

export function MemberStateTag({memberState}: MemberStateTagProps): ReactNode {
  const {t} = useTranslation();
  return (
    <StatusTag
      label={t(`collaborations.memberState.${memberState}`)}
      tone={memberState === 'member' ? 'success' : 'warning'}
    />
  );
}
