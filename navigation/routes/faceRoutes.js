export const FACE_ROUTES = { enrolment: 'FaceEnrolment' };
