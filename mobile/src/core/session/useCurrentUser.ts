import type {User} from '@porchnote/contracts';
import {useSelector} from 'react-redux';
import {selectUser} from './sessionSlice';

export function useCurrentUser(): User {
  const user = useSelector(selectUser);
  if (!user) {
    throw new Error('useCurrentUser was called while no user is signed in');
  }
  return user;
}
