export {BoardExcerptScreen} from './screens/BoardExcerptScreen';
export {BoardScreen} from './screens/BoardScreen';
export {BoardSearchScreen} from './screens/BoardSearchScreen';
export {PhotoViewerScreen} from './screens/PhotoViewerScreen';
export {UnsentScreen} from './screens/UnsentScreen';
