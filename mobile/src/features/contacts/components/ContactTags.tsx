import {MemberStateTag} from '@features/collaborations';
import type {MemberState} from '@porchnote/contracts';
import {StatusTag} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ContactTagsProps {
  tags: string[];
  memberState: MemberState | undefined;
}

export function ContactTags({tags, memberState}: ContactTagsProps): ReactNode {
  return (
    (memberState !== undefined || tags.length > 0) && (
      <View style={styles.tags}>
        {memberState && <MemberStateTag memberState={memberState} />}
        {tags.map(tag => (
          <StatusTag key={tag} label={tag} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.xs,
  },
});
