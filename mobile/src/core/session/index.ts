export {persistCredentials} from './credentialsSaga';
export * from './sessionSlice';
export {useCurrentUser} from './useCurrentUser';
