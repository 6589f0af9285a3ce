export { UploadScreen as default } from '../../features/scorecards/upload-screen';
