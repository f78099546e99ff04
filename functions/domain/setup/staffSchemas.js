import { object, string } from 'yup';
import {
  emailAddress,
  INVALID_MESSAGE,
  REQUIRED_MESSAGE,
  requiredText,
  STAFF_ROLES,
} from '../common/index.js';

export const staffProfileSchema = object({
  display_name: requiredText(80),
  role: string().oneOf(STAFF_ROLES, INVALID_MESSAGE).required(REQUIRED_MESSAGE),
});

export const staffInviteSchema = staffProfileSchema.shape({ email: emailAddress() });
