export {registerBackgroundFetch} from './backgroundFetch';
export {readBuildConfig} from './buildConfig';
export {createNativeDevice} from './createNativeDevice';
