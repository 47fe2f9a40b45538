export {SAMPLE_PHOTO} from '../../../../dev/fakes/device';
export * from './builders';
export {buildErrorResponse} from './contractValidation';
export {renderApp, SERVER_URL} from './renderApp';
export {createTestDevice} from './testDevice';
export {enterText, fillFields, pressControl} from './userActions';
export {renderAppHook} from './renderAppHook';
