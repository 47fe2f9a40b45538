export {MemberStateTag} from './components/MemberStateTag';
export {useBoardChooser} from './hooks/useBoardChooser';
export {
  useCollaboration,
  useCollaborations,
  useTotalUnreadCount,
} from './hooks/useCollaborations';
export {CollaborationsScreen} from './screens/CollaborationsScreen';
export {InviteScreen} from './screens/InviteScreen';
export {JoinInviteScreen} from './screens/JoinInviteScreen';
export {describeItem} from './utils/describeItem';
