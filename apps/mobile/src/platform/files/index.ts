export { JPEG, PDF, PNG, type LocalFile } from './local-file';
export { pickFile } from './pick';
export { shrinkPhoto } from './shrink-photo';
export {
  discardAllFiles,
  discardFile,
  isStillKept,
  keepReply,
  openFile,
  readText,
  shareTextFile,
  toFormPart,
} from './storage';
