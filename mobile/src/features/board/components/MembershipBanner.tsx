import type {Collaboration} from '@porchnote/contracts';
import {Banner} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface MembershipBannerProps {
  collaboration: Collaboration;
}

/** Says when nobody is reading the board. */
export function MembershipBanner({
  collaboration: {memberState, otherMember},
}: MembershipBannerProps): ReactNode {
  const {t} = useTranslation();
  if (otherMember.isAccountDeleted) {
    return (
      <Banner
        isFullWidth
        tone="warning"
        message={t('board.accountDeletedNote')}
      />
    );
  }
  return (
    memberState === 'invited' && (
      <Banner
        isFullWidth
        icon="account-clock-outline"
        message={t('board.invitedNote', {name: otherMember.name})}
      />
    )
  );
}
