import { FaceEnrolmentScreen } from '../../screens/face/FaceEnrolmentScreen.jsx';
import { FACE_ROUTES } from '../routes/faceRoutes.js';

export const faceScreens = { stack: { [FACE_ROUTES.enrolment]: FaceEnrolmentScreen } };
